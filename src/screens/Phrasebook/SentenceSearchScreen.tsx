import { memo, useCallback, useState, type ReactElement } from 'react';
import type { ListRenderItem } from 'react-native';

import { EmptyState, Waiting } from '@/components/common/EmptyState';
import { Caption } from '@/components/common/Label';
import { List } from '@/components/common/List';
import { PremiumNeeded } from '@/components/common/PremiumNeeded';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { AudioNotice } from '@/components/common/Speaker';
import { strings } from '@/constants/strings';
import { isLocked } from '@/rules/premium';
import { markWords, wordsOf } from '@/rules/text';
import { MOST_SEARCH_RESULTS, searchPhrases } from '@/services/database/content';
import type { Databases } from '@/services/database/databases';
import { useEntitlement } from '@/stores/entitlement';
import { useStored } from '@/stores/useStored';
import type { Phrase } from '@/types/content';

import { PhraseRow } from './PhraseRow';

const text = strings.phrasebook;

interface Match {
  phrase: Phrase;
  sought: readonly string[];
}

interface Found {
  query: string;
  matches: Match[];
}

async function find({ content }: Databases, query: string, premium: boolean): Promise<Found> {
  const sought = wordsOf(query);
  return {
    query,
    matches: (await searchPhrases(content, query, premium)).map((phrase) => ({ phrase, sought })),
  };
}

const MatchRow = memo(function MatchRow({ phrase, sought }: Match): ReactElement {
  const positions = wordsOf(phrase.text).flatMap((word, at) =>
    sought.some((start) => word.startsWith(start)) ? [at] : [],
  );
  return <PhraseRow phrase={phrase} segments={markWords(phrase.text, new Set(positions))} />;
});

const renderMatch: ListRenderItem<Match> = ({ item }) => <MatchRow {...item} />;

const Results = memo(function Results({ query, matches }: Found): ReactElement {
  if (matches.length === 0)
    return <EmptyState icon="search-outline" {...(query.trim() ? text.noMatch : text.searchIntro)} />;
  return (
    <List
      data={matches}
      restartOn={query}
      renderItem={renderMatch}
      ListFooterComponent={
        matches.length === MOST_SEARCH_RESULTS ? (
          <Caption centered>{text.firstResults(MOST_SEARCH_RESULTS)}</Caption>
        ) : null
      }
    />
  );
});

export function SentenceSearchScreen(): ReactElement {
  const premium = useEntitlement((state) => state.premium);
  const [query, setQuery] = useState('');
  const { value: found, ...status } = useStored(
    useCallback((open: Databases) => find(open, query, premium), [query, premium]),
  );
  const locked = isLocked('sentenceSearch', premium);
  const pinned = (
    <>
      <SearchField autoFocus label={text.searchField} value={query} onChange={setQuery} />
      <AudioNotice />
    </>
  );
  return (
    <Screen ownScroll title={strings.drills.sentenceSearch.name} pinned={!locked && pinned}>
      {locked ? <PremiumNeeded /> : found ? <Results {...found} /> : <Waiting {...status} />}
    </Screen>
  );
}
