import { useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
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

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtual list whose rows are keyed by position, so new results reuse the rows on screen. */
export function List<Entry>({ tab = false, restartOn, data, ...rest }: Props<Entry>): ReactElement {
  const list = useRef<FlatList<Entry>>(null);
  const padding = useContentPadding(tab);
  // New results draw one screenful at once, and the rest when the learner's typing leaves time.
  const isSettled = useDeferredValue(restartOn) === restartOn;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [restartOn]);
  return (
    <FlatList
      ref={list}
      data={isSettled ? data : data.slice(0, SCREENFUL)}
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
