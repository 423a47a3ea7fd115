// A question that opens to show its answer.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { space } from '../../../shared/constants/theme';
import { Answer } from './Answer';

export function Question({ item }) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <ListRow
        title={item.question}
        aria-expanded={open}
        trailing={<Icon glyph={open ? ChevronUp : ChevronDown} size={20} />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View style={styles.answer}>
          <Answer markdown={item.answerMarkdown} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ answer: { gap: space.sm, padding: space.md, paddingTop: 0 } });
