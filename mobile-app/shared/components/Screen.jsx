// A screen whose content scrolls. It takes ScreenFrame's props too.
import { FlatList, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { ScreenFrame, useContentStyle } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

function useScrolling(frame, onRefresh) {
  return {
    contentContainerStyle: useContentStyle(frame),
    refreshControl: usePullToRefresh(onRefresh),
    keyboardShouldPersistTaps: 'handled',
    // A keyboard can then scroll a page that holds no control.
    ...Platform.select({ web: { tabIndex: 0 } }),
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

// FlatList finds no row at an offset that falls in a `gap`, and then keeps every earlier row mounted.
const RowSpace = () => <View style={styles.spaced} />;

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
      <FlatList
        ListHeaderComponent={header}
        ItemSeparatorComponent={RowSpace}
        ListFooterComponentStyle={list.data?.length > 0 && styles.spaced}
        windowSize={7}
        {...scrolling}
        contentContainerStyle={[scrolling.contentContainerStyle, styles.noGap]}
        {...list}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingBottom: space.md },
  spaced: { paddingTop: space.md },
  noGap: { gap: 0 },
});
