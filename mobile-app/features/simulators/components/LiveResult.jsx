// A form's last field with the result under it. When the result appears, the two scroll clear of the keyboard.
import Calculator from 'lucide-react-native/icons/calculator';
import { useRef } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { space } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';

/** `spoken` is the result in a few words, or null while there is none; `prompt` then stands in its place. */
export function LiveResult({ scrollRef, lastField, spoken, prompt, children }) {
  const revealed = useRef(false);
  const hasResult = Boolean(spoken);
  useAnnouncement(spoken);

  // Only after layout is the content long enough to scroll that far. The next key would cut an animation short.
  function reveal({ nativeEvent: { layout } }) {
    if (hasResult && !revealed.current) scrollRef.current.scrollTo({ y: layout.y, animated: false });
    revealed.current = hasResult;
  }

  return (
    <View style={{ gap: space.md }} onLayout={reveal}>
      {lastField}
      {hasResult ? children : <Notice tone="secondary" icon={Calculator} text={prompt} />}
    </View>
  );
}
