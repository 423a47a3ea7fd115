import { View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { AttachButtons, DocumentList } from '../../documents';
import { useAttachments } from '../../drafts';
import { UnusableNotes } from '../components/ReadingNotes';
import { StepFrame } from '../components/StepFrame';
import { useStep } from '../hooks/useStep';

export function DocumentsStep({ wizard }) {
  const step = useStep('documents', wizard);
  const attachments = useAttachments(wizard.id);
  const error = step.errorOf('documents');
  const fileErrors = step.faults.map(({ fileId, code }) => ({ field: fileId, code }));
  return (
    <StepFrame step={step} action={{ disabled: attachments.preparing }}>
      {Boolean(error) && (
        <View ref={step.fieldRef('documents')}>
          <Notice tone="error" text={error} />
        </View>
      )}
      <UnusableNotes files={attachments.files} />
      <DocumentList attachments={attachments} errors={fileErrors} />
      <AttachButtons attachments={attachments} />
    </StepFrame>
  );
}
