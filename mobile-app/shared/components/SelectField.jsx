// A picker of `{ value, label, detail }` options. The dropdown library sets no roles or states, so it only
// places the list: the button, the rows and the search are ours.
import { createSearch } from '@beneficiary/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { radius, space } from '../constants/theme';
import { useScreenReader } from '../hooks/useScreenReader';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { Card } from './Card';
import { FieldFrame } from './FieldFrame';
import { OptionRow } from './OptionRow';
import { PickerButton } from './PickerButton';
import { SAME_GESTURE_MS } from './strayTaps';
import { Text } from './Text';
import { SearchField } from './TextField';

const SEARCHABLE_FROM = 7;
const IN_PLACE_PAGE = 20;
const NO_OPTIONS = [];
const Choice = createContext(null);

function OptionCell({ item, onLayout }) {
  const { value, choose, renderMore } = useContext(Choice);
  return (
    <View onLayout={onLayout}>
      <OptionRow option={item} selected={item.value === value} onPress={() => choose(item.value)}>
        {renderMore?.(item)}
      </OptionRow>
    </View>
  );
}

/** The list as a screen reader gets it: in the page, so a long one comes a part at a time. */
function OptionsInPlace({ found }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(IN_PLACE_PAGE);
  return (
    <>
      {found.slice(0, shown).map((item) => (
        <OptionCell key={item.value} item={item} />
      ))}
      {found.length > shown && (
        <Button
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setShown(shown + IN_PLACE_PAGE)}
        />
      )}
    </>
  );
}

/**
 * For a long list, `find(typed)` gives the options to offer, and `options` need hold only the chosen one.
 * `renderMore(option)` adds to an option's row.
 */
export function SelectField({ label, hint, error, placeholder, options, find, renderMore, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  // VoiceOver sees the library's pop-up as one element, so with a screen reader the list opens in place.
  const inPlace = useScreenReader();
  // The library makes no room for the keyboard, so the list scrolls on until its last row is above it.
  const keyboardRoom = { paddingBottom: useWindowDimensions().height / 2 };
  const dropdown = useRef(null);
  const staysOpenUntil = useRef(0);
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const findAmongOptions = useMemo(
    () => createSearch(options, (option) => [option.label, option.detail]),
    [options],
  );
  // Copies, since the library writes to the options that it is given.
  const found = open ? (find ?? findAmongOptions)(typed).map((option) => ({ ...option })) : NO_OPTIONS;

  function close() {
    setOpen(false);
    setTyped('');
  }
  // The second tap of a double tap lands on the library's backdrop, which closes the list.
  const dismiss = () => (Date.now() < staysOpenUntil.current ? dropdown.current?.open() : close());
  function choose(chosen) {
    staysOpenUntil.current = 0;
    dropdown.current?.close();
    close();
    onChange(chosen);
  }
  function toggle() {
    Keyboard.dismiss();
    staysOpenUntil.current = Date.now() + SAME_GESTURE_MS;
    dropdown.current?.open();
    setOpen(!open);
  }

  const search = (typed !== '' || found.length >= SEARCHABLE_FROM) && (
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
      <Choice value={{ value, choose, renderMore }}>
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
                containerStyle={[styles.list, search && styles.searched]}
                flatListProps={{
                  role: 'radiogroup',
                  accessibilityLabel: label,
                  contentContainerStyle: search && keyboardRoom,
                  CellRendererComponent: OptionCell,
                  ListEmptyComponent: nothingFound,
                }}
                onBlur={dismiss}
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
            {found.length === 0 ? nothingFound : <OptionsInPlace key={typed} found={found} />}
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
  // A fixed height keeps the search field still while the list under it shrinks.
  searched: { height: '80%' },
  search: { padding: space.sm },
}));
