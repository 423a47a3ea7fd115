// Why files that were picked were not attached.
import { Notice } from '../../../shared/components/Notice';
import { useErrorText } from '../../../shared/hooks/useErrorText';

export function Refusals({ refusals }) {
  const errorText = useErrorText();
  return refusals.map(({ name, code }, index) => (
    <Notice key={index} tone="error" text={errorText(code, { name })} />
  ));
}
