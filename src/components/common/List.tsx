import { memo, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, View, type FlatListProps } from 'react-native';

import { space } from '@/constants/theme';

import { useContentPadding } from './Screen';

const SCREENFUL = 7;

interface Props<Entry> extends FlatListProps<Entry> {
  data: readonly Entry[];
  tab?: boolean;
  /** The list goes back to its top when this changes. */
  restartOn?: string;
}

// Its neighbours come to it as props, and are no reason to draw it again.
const Separator = memo(
  function Separator(): ReactElement {
    return <View style={styles.separator} />;
  },
  () => true,
);

/** A virtual list whose rows are keyed by position, so new results reuse the rows on screen. */
export function List<Entry>({ tab = false, restartOn, data, ...rest }: Props<Entry>): ReactElement {
  const list = useRef<FlatList<Entry>>(null);
  const hasScrolled = useRef(false);
  const padding = useContentPadding(tab);
  // New results change one screenful at once, and the rows below it when the learner's typing leaves time.
  const settled = useDeferredValue(data);
  useEffect(() => {
    // Scrolling makes a browser lay the page out, even with nowhere to go.
    if (hasScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [restartOn]);
  return (
    <FlatList
      ref={list}
      data={settled === data ? data : [...data.slice(0, SCREENFUL), ...settled.slice(SCREENFUL, data.length)]}
      onScroll={({ nativeEvent }) => void (hasScrolled.current = nativeEvent.contentOffset.y > 0)}
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={[padding, styles.content]}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // When the edge of its window falls in a gap between rows, FlatList draws every row. A separator is part of its row.
  content: { gap: 0 },
  separator: { height: space.s },
  header: { marginBottom: space.s },
  footer: { marginTop: space.s },
});
