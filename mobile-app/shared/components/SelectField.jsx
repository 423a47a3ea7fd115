// A picker of `{ value, label, detail }` options. The dropdown library sets no roles or states, so it only
// places and filters the list: the button and the rows are ours.
import { foldText } from '@beneficiary/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { radius, space } from '../constants/theme';
import { useScreenReader } from '../hooks/useScreenReader';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { Card } from './Card';
import { FieldFrame } from './FieldFrame';
import { OptionRow } from './OptionRow';
import { PickerButton } from './PickerButton';
import { Text } from './Text';
import { SearchField } from './TextField';

const SEARCHABLE_FROM = 7;
const Choice = createContext(null);

function OptionCell({ item, onLayout }) {
  const { value, choose } = useContext(Choice);
  return (
    <View onLayout={onLayout}>
      <OptionRow option={item} selected={item.value === value} onPress={() => choose(item.value)} />
    </View>
  );
}

const matches = (typed, words) => foldText(words).includes(foldText(typed));

export function SelectField({ label, hint, error, placeholder, options, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  // VoiceOver sees the library's pop-up as one element, so with a screen reader the list opens in place.
  const inPlace = useScreenReader();
  const dropdown = useRef(null);
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  // Copies, since the library writes to the options that it is given.
  const found = useMemo(
    () =>
      options
        .filter((option) => matches(typed, `${option.label} ${option.detail ?? ''}`))
        .map((option) => ({ ...option })),
    [options, typed],
  );

  function close() {
    setOpen(false);
    setTyped('');
  }
  function choose(chosen) {
    dropdown.current?.close();
    close();
    onChange(chosen);
  }
  function toggle() {
    Keyboard.dismiss();
    dropdown.current?.open();
    setOpen(!open);
  }

  const search = options.length >= SEARCHABLE_FROM && (
    <View style={styles.search}>
      <SearchField label={t('common.search')} value={typed} onChangeText={setTyped} />
    </View>
  );
  const nothingFound = (
    <Text tone="secondary" style={styles.search}>
      {t('common.nothingFound')}
    </Text>
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Choice value={{ value, choose }}>
        <View>
          {!inPlace && (
            <View aria-hidden style={styles.anchor}>
              <Dropdown
                ref={dropdown}
                mode="modal"
                data={found}
                labelField="label"
                valueField="value"
                placeholder=""
                autoScroll={false}
                search={Boolean(search)}
                renderInputSearch={() => search}
                renderRightIcon={() => null}
                backgroundColor={colors.scrim}
                containerStyle={styles.list}
                flatListProps={{
                  role: 'radiogroup',
                  accessibilityLabel: label,
                  CellRendererComponent: OptionCell,
                  ListEmptyComponent: nothingFound,
                }}
                onBlur={close}
              />
            </View>
          )}
          <PickerButton
            label={label}
            shown={options.find((option) => option.value === value)?.label}
            placeholder={placeholder ?? t('common.choose')}
            error={error}
            icon={ChevronDown}
            open={open}
            onPress={toggle}
          />
        </View>
        {inPlace && open && (
          <Card role="radiogroup" aria-label={label}>
            {search}
            {found.length === 0
              ? nothingFound
              : found.map((item) => <OptionCell key={item.value} item={item} />)}
          </Card>
        )}
      </Choice>
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // It lies under our button, which gives the list its width.
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0,
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
  list: {
    maxHeight: '80%',
    padding: space.sm,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  search: { padding: space.sm },
}));
