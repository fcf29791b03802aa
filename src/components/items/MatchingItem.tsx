import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { strings } from '@/constants/strings';
import { space } from '@/constants/theme';
import { isOpen } from '@/rules/steps';
import type { Place, Reply, Session } from '@/types/session';

import { Caption } from '../common/Label';
import { layout } from '../common/layout';
import { Option } from './Option';

interface Props {
  session: Session;
  step: number;
  onReply: (place: Place, reply: Reply) => Promise<void>;
}

/** Shows a whole step at once. Each pair is an item of its own, answered in any order. */
export function MatchingItem({ session, step, onReply }: Props): ReactElement {
  const [picked, setPicked] = useState<{ lemma?: string; meaning?: string }>({});
  const items = session.steps[step]?.items ?? [];
  const openAt = (id: string): number => items.findIndex((item) => item.itemId === id && isOpen(item));

  function pick(side: 'lemma' | 'meaning', id: string): void {
    const { lemma, meaning } = side === 'lemma' ? { ...picked, lemma: id } : { ...picked, meaning: id };
    if (lemma === undefined || meaning === undefined) return setPicked({ lemma, meaning });
    setPicked({});
    void onReply({ step, item: openAt(lemma) }, { type: 'picked', option: meaning });
  }

  const column = (side: 'lemma' | 'meaning', ids: readonly string[]): ReactElement => (
    <View testID={`${side}-column`} style={[styles.column, styles[side]]}>
      {ids.map((id) => {
        const finished = openAt(id) < 0;
        return (
          <Option
            key={id}
            text={session.words.get(id)?.[side] ?? ''}
            size={side === 'lemma' ? 16 : 14}
            state={picked[side] === id ? 'info' : undefined}
            aria-pressed={picked[side] === id}
            disabled={finished}
            onPress={() => pick(side, id)}
            style={[styles.cell, finished && styles.finished]}
          />
        );
      })}
    </View>
  );

  return (
    <ScrollView contentContainerStyle={[layout.stack, styles.board]}>
      <Caption role="heading">{strings.items.matching}</Caption>
      <View style={styles.columns}>
        {column(
          'lemma',
          items.filter((item) => !item.retry).map((item) => item.itemId),
        )}
        {column('meaning', items[0]?.options ?? [])}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  board: { paddingHorizontal: space.l, paddingBottom: space.m },
  columns: { flexDirection: 'row', gap: space.xs },
  column: { gap: space.xs },
  lemma: { flex: 2 },
  meaning: { flex: 3 },
  cell: { flexGrow: 1, minHeight: 72, paddingHorizontal: space.xs },
  finished: { opacity: 0.25 },
});
