import { memo, useCallback, useState, type ReactElement } from 'react';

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
import type { Segment } from '@/types/session';

import { PhraseRow } from './PhraseRow';

const text = strings.phrasebook;

function markMatches(sentence: string, sought: readonly string[]): Segment[] {
  const positions = wordsOf(sentence).flatMap((word, at) =>
    sought.some((start) => word.startsWith(start)) ? [at] : [],
  );
  return markWords(sentence, new Set(positions));
}

const Results = memo(function Results({
  query,
  phrases,
}: {
  query: string;
  phrases: Phrase[];
}): ReactElement {
  if (phrases.length === 0)
    return <EmptyState icon="search-outline" {...(query.trim() ? text.noMatch : text.searchIntro)} />;
  const sought = wordsOf(query);
  return (
    <List
      data={phrases}
      restartOn={query}
      renderItem={({ item }) => <PhraseRow phrase={item} segments={markMatches(item.text, sought)} />}
      ListFooterComponent={
        phrases.length === MOST_SEARCH_RESULTS ? (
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
    useCallback(
      async ({ content }: Databases) => ({ query, phrases: await searchPhrases(content, query, premium) }),
      [query, premium],
    ),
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
