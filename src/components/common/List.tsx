import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, Platform, type FlatListProps } from 'react-native';

import { useContentPadding } from './Screen';

interface Props<Entry> extends FlatListProps<Entry> {
  tab?: boolean;
  /** The list goes back to its top when this changes. */
  restartOn?: string;
}

/** A virtual list whose rows are keyed by position, so new results reuse the rows on screen. */
export function List<Entry>({ tab = false, restartOn, ...rest }: Props<Entry>): ReactElement {
  const list = useRef<FlatList<Entry>>(null);
  const padding = useContentPadding(tab);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [restartOn]);
  return (
    <FlatList
      ref={list}
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={padding}
      {...rest}
    />
  );
}
