// A screen whose content scrolls. It takes ScreenFrame's props too.
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { ScreenFrame, useContentStyle } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

function useScrolling(frame, onRefresh) {
  return {
    contentContainerStyle: useContentStyle(frame),
    refreshControl: usePullToRefresh(onRefresh),
    keyboardShouldPersistTaps: 'handled',
  };
}

export function Screen({ title, subtitle, onRefresh, scrollRef, children, ...frame }) {
  const scrolling = useScrolling(frame, onRefresh);
  return (
    <ScreenFrame {...frame}>
      <ScrollView ref={scrollRef} {...scrolling}>
        <ScreenHeader title={title} subtitle={subtitle} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

/** A screen that is a long list, of which only the rows in view are mounted. `list` holds FlatList's props. */
export function ListScreen({ title, subtitle, onRefresh, list, children, ...frame }) {
  const scrolling = useScrolling(frame, onRefresh);
  const header = (
    <View style={styles.header}>
      <ScreenHeader title={title} subtitle={subtitle} />
      {children}
    </View>
  );
  return (
    <ScreenFrame {...frame}>
      <FlatList ListHeaderComponent={header} windowSize={7} {...scrolling} {...list} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
