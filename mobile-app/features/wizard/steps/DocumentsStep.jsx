import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { Section } from '../../../shared/components/Section';
import { space } from '../../../shared/constants/theme';
import { AttachButtons, DocumentList } from '../../documents';
import { EvidenceCard } from '../components/EvidenceCard';
import { ReadingStatus, UnusableNotes } from '../components/ReadingNotes';
import { StepFrame } from '../components/StepFrame';
import { useStep } from '../hooks/useStep';
import { evidenceFor } from '../services/steps';

export function DocumentsStep({ wizard }) {
  const { t } = useTranslation();
  const step = useStep('documents', wizard);
  const { draft, attachments } = step;
  const error = step.errorOf('documents');
  const fileErrors = step.faults.map(({ fileId, code }) => ({ field: fileId, code }));
  // The invoice is asked for first.
  const required = draft.files.length > 0 ? evidenceFor(draft, step.tariff.data) : [];
  const buttons = <AttachButtons attachments={attachments} />;

  return (
    <StepFrame step={step} action={{ disabled: attachments.preparing }}>
      <View ref={step.fieldRef('documents')} style={styles.stack}>
        {Boolean(error) && <Notice tone="error" text={error} />}
        <UnusableNotes files={draft.files} />
        <DocumentList attachments={attachments} errors={fileErrors} />
        {attachments.unreadable.length > 0 && <ReadingStatus attachments={attachments} />}
        {required.map((kind) => (
          <EvidenceCard key={kind} step={step} kind={kind} />
        ))}
        {required.length > 0 ? <Section title={t('wizard.documents.others')}>{buttons}</Section> : buttons}
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
