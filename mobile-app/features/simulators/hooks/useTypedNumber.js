import { useState } from 'react';
import { useErrorText } from '../../../shared/hooks/useErrorText';

// The start of a number such as 0,50.
const UNFINISHED = /^[0., ]*$/;

/**
 * Gives `[parsed, fieldProps]` for a field that `parse` reads on every key. Users rarely leave this field, so a fault
 * shows at once, unless the number has only begun.
 */
export function useTypedNumber(parse, initialText = '') {
  const errorText = useErrorText();
  const [{ text, left }, setTyping] = useState({ text: initialText, left: false });
  const parsed = parse(text);
  const field = {
    value: text,
    error: left || !UNFINISHED.test(text) ? errorText(parsed.error) : undefined,
    onChangeText: (typed) => setTyping({ text: typed, left: false }),
    onBlur: () => setTyping({ text, left: text !== '' }),
  };
  return [parsed, field];
}
