// The files that were chosen in answer to Awaiting documents, and have not reached the scheme.
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useErrorText } from '../../../shared/hooks/useErrorText';

export function UnsentAnswer({ answer: { tone, text, failure, files } }) {
  const errorText = useErrorText();
  return (
    <Notice announced={false} tone={tone} title={text} text={errorText(failure?.code, failure)}>
      {files.map(({ id, name }) => (
        <Text key={id} variant="small">
          {name}
        </Text>
      ))}
    </Notice>
  );
}
