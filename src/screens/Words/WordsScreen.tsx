import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { View, type ListRenderItem } from 'react-native';

import { Chips } from '@/components/common/Chips';
import { EmptyState, Waiting } from '@/components/common/EmptyState';
import { Caption, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { List } from '@/components/common/List';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { Tag } from '@/components/common/Tag';
import { Tappable } from '@/components/common/Tappable';
import { strings } from '@/constants/strings';
import { createWordSearch } from '@/rules/wordSearch';
import { now } from '@/services/clock';
import type { Databases } from '@/services/database/databases';
import { loadWordList, type ListedWord } from '@/services/study/wordList';
import { useSettings } from '@/stores/settings';
import { useStored } from '@/stores/useStored';

const text = strings.words;
const FILTERS = ['all', 'new', 'learning', 'known'] as const;
type Filter = (typeof FILTERS)[number];
const STATUS_LOOKS = { new: 'quiet', learning: 'almost', known: 'correct' } as const;

const WordRow = memo(function WordRow({ word }: { word: ListedWord }): ReactElement {
  const navigation = useNavigation();
  return (
    <Tappable
      testID="word-row"
      onPress={() => navigation.navigate('WordDetail', { wordId: word.id })}
      style={layout.listRow}
    >
      <View style={layout.fill}>
        <Label size={18} weight="bold">
          {word.lemma}
        </Label>
        <Caption>{word.meaning}</Caption>
      </View>
      <Tag text={text.statuses[word.status]} look={STATUS_LOOKS[word.status]} />
    </Tappable>
  );
});

const Filters = memo(function Filters(props: {
  selected: Filter;
  onSelect: (filter: Filter) => void;
}): ReactElement {
  return (
    <Chips
      label={text.filter}
      values={FILTERS}
      nameOf={(value) => (value === 'all' ? text.all : text.statuses[value])}
      {...props}
    />
  );
});

const renderWord: ListRenderItem<ListedWord> = ({ item }) => <WordRow word={item} />;

export function WordsScreen(): ReactElement {
  const level = useSettings((settings) => settings.level);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const { value: words, ...status } = useStored(
    useCallback((open: Databases) => loadWordList(open, level, now()), [level]),
  );
  const search = useMemo(() => createWordSearch(words ?? []), [words]);
  const shown = useMemo(
    () => search(query).filter((word) => filter === 'all' || word.status === filter),
    [search, query, filter],
  );

  function showAll(): void {
    setQuery('');
    setFilter('all');
  }

  const pinned = (
    <>
      <SearchField label={text.search} value={query} onChange={setQuery} />
      <Filters selected={filter} onSelect={setFilter} />
    </>
  );
  return (
    <Screen
      tab
      ownScroll
      title={strings.tabs.Words}
      accessory={<Tag text={strings.home.level(level)} />}
      pinned={pinned}
    >
      {words ? (
        <List
          tab
          restartOn={`${filter} ${query}`}
          data={shown}
          renderItem={renderWord}
          ListEmptyComponent={
            <EmptyState
              icon="book-outline"
              {...text.none}
              action={{ label: text.showAll, onPress: showAll }}
            />
          }
        />
      ) : (
        <Waiting {...status} />
      )}
    </Screen>
  );
}
