import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { space } from '../../../shared/constants/theme';
import { AttachButtons, DocumentList } from '../../documents';
import { EvidenceCard } from '../components/EvidenceCard';
import { ReadingStatus, UnusableNotes } from '../components/ReadingNotes';
import { StepFrame } from '../components/StepFrame';
import { useStep } from '../hooks/useStep';
import { evidenceFor } from '../services/steps';

export function DocumentsStep({ wizard }) {
  const step = useStep('documents', wizard);
  const { draft, attachments } = step;
  const error = step.errorOf('documents');
  const fileErrors = step.faults.map(({ fileId, code }) => ({ field: fileId, code }));
  const required = evidenceFor(draft, step.tariff.data);
  // One set of buttons at a time: the invoice's first, then those of each document still asked for.
  const hasInvoice = draft.files.length > 0;
  const isAsking = hasInvoice && required.some((kind) => !draft.evidence[kind]);

  return (
    <StepFrame step={step} action={{ disabled: attachments.preparing }}>
      <View ref={step.fieldRef('documents')} style={styles.stack}>
        {Boolean(error) && <Notice tone="error" text={error} />}
        <UnusableNotes files={draft.files} />
        <DocumentList attachments={attachments} errors={fileErrors} />
        {attachments.unreadable.length > 0 && <ReadingStatus attachments={attachments} />}
        {hasInvoice && required.map((kind) => <EvidenceCard key={kind} step={step} kind={kind} />)}
        {!isAsking && <AttachButtons attachments={attachments} />}
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
