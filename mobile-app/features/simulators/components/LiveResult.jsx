// A form's last field with the result under it. When the result appears, the two scroll clear of the keyboard.
import Calculator from 'lucide-react-native/icons/calculator';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Notice } from '../../../shared/components/Notice';
import { space } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

/** `spoken` is the result in a few words, or null while there is none; `prompt` then stands in its place. */
export function LiveResult({ scrollRef, lastField, spoken, prompt, children }) {
  const top = useRef(0);
  const animated = !useReducedMotion();
  const hasResult = Boolean(spoken);
  useAnnouncement(spoken);
  useEffect(() => {
    if (hasResult) scrollRef.current.scrollTo({ y: top.current, animated });
  }, [hasResult, scrollRef, animated]);

  return (
    <View style={{ gap: space.md }} onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
      {lastField}
      {hasResult ? children : <Notice tone="secondary" icon={Calculator} text={prompt} />}
    </View>
  );
}
