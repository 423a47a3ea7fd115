// The care on the invoice. One line is just its two fields; several are cards, each with its own amount.
import { lineField, MAX_LINE_ITEMS } from '@beneficiary/rules';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { QueryView } from '../../../shared/components/QueryView';
import { Text } from '../../../shared/components/Text';
import { AmountField } from '../../../shared/components/TextField';
import { space } from '../../../shared/constants/theme';
import { useFormat } from '../../../shared/hooks/useFormat';
import { announce } from '../../../shared/services/device/announce';
import { amountTextOf, newLine } from '../../drafts';
import { CareTypeSelect, QuantityField } from '../../tariff';
import { centsToShare } from '../services/lines';
import { careTypeField } from '../services/steps';
import { LinesTotal } from './LinesTotal';

function LineAmount({ step, index, label, change }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typing, setTyping] = useState(false);
  const { amountText } = step.draft.lines[index];
  const field = lineField(index, 'claimedCents');
  const restCents = centsToShare(step.request);
  // Offered to the last line that has no amount: the others' are still to be typed.
  const isOffered = restCents > 0 && step.draft.lines.findLastIndex((line) => !line.amountText) === index;
  return (
    <View ref={step.fieldRef(field)}>
      <AmountField
        label={label}
        value={amountText}
        error={typing ? undefined : step.errorOf(field)}
        onBlur={() => setTyping(false)}
        onChangeText={(text) => {
          setTyping(true);
          change({ amountText: text });
        }}
      />
      {isOffered && (
        <Button
          variant="plain"
          label={t('wizard.lines.useRest', { amount: format.money(restCents) })}
          style={styles.link}
          onPress={() => change({ amountText: amountTextOf(restCents) })}
        />
      )}
    </View>
  );
}

function CareLine({ step, index }) {
  const { t } = useTranslation();
  const { draft, check, edit, errorOf, fieldRef } = step;
  const { lines } = draft;
  const line = lines[index];
  const number = index + 1;
  const several = lines.length > 1;
  // Each line's fields have names of their own, so that a screen reader can tell them apart.
  const named = (label) => (several ? t('wizard.lines.numbered', { label, number }) : label);
  const change = (changes) =>
    edit({ lines: lines.map((other) => (other === line ? { ...line, ...changes } : other)) });
  const isLastUsed =
    index === 0 && Boolean(line.careTypeCode) && line.careTypeCode === check.lastCareTypeCode;

  function remove() {
    edit({ lines: lines.filter((other) => other !== line) });
    announce(t('wizard.lines.removed', { number }));
  }
  const fields = (
    <>
      <View ref={fieldRef(careTypeField(index))}>
        <CareTypeSelect
          label={named(t('common.careType'))}
          careDate={step.tariffDay}
          beneficiaryId={draft.beneficiaryId}
          value={line.careTypeCode}
          hint={isLastUsed ? t('wizard.care.lastUsed') : undefined}
          error={errorOf(careTypeField(index))}
          onChange={(careTypeCode) => change({ careTypeCode })}
        />
      </View>
      <View ref={fieldRef(lineField(index, 'quantity'))}>
        <QuantityField
          label={named(t('tariff.quantity.label'))}
          value={line.quantityText}
          error={errorOf(lineField(index, 'quantity'))}
          onChange={(quantityText) => change({ quantityText })}
        />
      </View>
    </>
  );
  if (!several) return fields;
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Text variant="subheading" level={2} style={styles.title}>
          {t('wizard.lines.title', { number })}
        </Text>
        <IconButton
          icon={Trash}
          tone="secondary"
          label={t('wizard.lines.remove', { number })}
          onPress={remove}
        />
      </View>
      {fields}
      <LineAmount step={step} index={index} label={named(t('wizard.lines.amount'))} change={change} />
    </Card>
  );
}

/** `children` follow the lines. After an only line they come before the way to add another, which few need. */
export function CareLines({ step, children }) {
  const { t } = useTranslation();
  const { lines } = step.draft;
  function add() {
    step.edit({ lines: [...lines, newLine()] });
    announce(t('wizard.lines.added', { number: lines.length + 1 }));
  }
  return (
    <>
      <QueryView query={step.tariff} skeleton={{ count: 1 }}>
        {() => lines.map(({ key }, index) => <CareLine key={key} step={step} index={index} />)}
      </QueryView>
      {lines.length === 1 && children}
      {lines.length < MAX_LINE_ITEMS && (
        <Button variant="secondary" icon={Plus} label={t('wizard.lines.add')} onPress={add} />
      )}
      {lines.length > 1 && <LinesTotal step={step} />}
      {lines.length > 1 && children}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingTop: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm, marginBottom: -space.sm },
  title: { flex: 1 },
  link: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -space.sm, paddingHorizontal: 0 },
});
