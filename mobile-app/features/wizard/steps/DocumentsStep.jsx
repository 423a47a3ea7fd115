import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { space } from '../../../shared/constants/theme';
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

  const { scrollToField } = step;
  const refused = attachments.refusals.length;
  useEffect(() => {
    if (refused > 0) scrollToField('documents');
  }, [refused, scrollToField]);

  // Review shows only the refusals that come after the user has left this step.
  function next() {
    attachments.dismissRefusals();
    step.next();
  }
  return (
    <StepFrame step={step} action={{ disabled: attachments.preparing, onPress: next }}>
      <View ref={step.fieldRef('documents')} style={styles.stack}>
        {Boolean(error) && <Notice tone="error" text={error} />}
        <UnusableNotes files={attachments.files} />
        <DocumentList attachments={attachments} errors={fileErrors} />
        <AttachButtons attachments={attachments} />
      </View>
    </StepFrame>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
