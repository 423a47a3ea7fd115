// A document that the care requires: attach it, say which attached file holds it, or go without.
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconCircle } from '../../../shared/components/Icon';
import { Notice } from '../../../shared/components/Notice';
import { OptionRow } from '../../../shared/components/OptionRow';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { AttachButtons } from '../../documents';
import { evidenceField } from '../services/steps';

export function EvidenceCard({ step: { draft, attachments, careTypeOf, edit, errorOf, fieldRef }, kind }) {
  const { t } = useTranslation();
  const narrow = useLargeText();
  const title = t(`wizard.evidence.${kind}.title`);
  const answer = draft.evidence[kind];
  const error = errorOf(evidenceField(kind));
  const care = draft.lines.map(careTypeOf).find((careType) => careType?.requires.includes(kind))?.name;
  const options = [
    ...draft.files.map(({ id, name }) => ({ value: id, label: t('wizard.evidence.inFile', { name }) })),
    { value: null, label: t('wizard.evidence.without') },
  ];
  return (
    <Card ref={fieldRef(evidenceField(kind))}>
      <View style={styles.head}>
        {!narrow && <IconCircle glyph={ClipboardPlus} tone={answer ? 'success' : 'primary'} />}
        <View style={styles.words}>
          <Text variant="subheading" level={2}>
            {title}
          </Text>
          <Text variant="small" tone="secondary">
            {t('wizard.evidence.why', { care })}
          </Text>
        </View>
      </View>
      {Boolean(error) && <Notice tone="error" text={error} />}
      {!answer && !attachments.full && (
        <AttachButtons attachments={attachments} purpose={{ evidence: kind }} subject={title} />
      )}
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            marked
            option={option}
            selected={option.value === answer}
            onPress={() => edit({ evidence: { ...draft.evidence, [kind]: option.value } })}
          />
        ))}
      </View>
      {answer === null && <Notice announced tone="warning" text={t(`wizard.evidence.${kind}.missing`)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: space.xs },
  words: { flex: 1, gap: 2 },
});
