import { useState, type ReactElement } from 'react';

import { strings } from '@/constants/strings';

import { PhraseBlock } from '../cards/PhraseBlock';
import { Headword, PicturePanel } from '../cards/WordBlock';
import { Button } from '../common/Button';
import { ClozeSentence, GappedPhrase } from './GapSentence';
import { CannotListen, Listen, useTextInstead } from './Listen';
import { Options } from './Options';
import { Question } from './Question';
import type { PhraseItemProps, WordItemProps } from './types';
import { useAutoplay } from './useAutoplay';

export function ImageToWordItem({ word, ...props }: WordItemProps): ReactElement {
  // A later edition of the course may have dropped the picture.
  if (!word.imageAsset) return <ClozeItem word={word} {...props} />;
  return (
    <Question
      instruction={strings.items.imageToWord}
      prompt={<PicturePanel svg={word.imageAsset} label={strings.items.pictureOf(word.meaning)} />}
    >
      <Options {...props} />
    </Question>
  );
}

export function QuizItem({ word, ...props }: WordItemProps): ReactElement {
  return (
    <Question instruction={strings.items.quiz} prompt={<Headword word={word} />}>
      <Options {...props} />
    </Question>
  );
}

export function ClozeItem({ word, ...props }: WordItemProps): ReactElement {
  const filling = props.feedback ? word.lemma : undefined;
  return (
    <Question
      instruction={strings.items.cloze}
      prompt={<ClozeSentence word={word} size={22} filling={filling} />}
    >
      <Options {...props} />
    </Question>
  );
}

export function ListeningItem({ word, ...props }: WordItemProps): ReactElement {
  useAutoplay(word.audioAsset);
  if (useTextInstead(word.audioAsset)) return <QuizItem word={word} {...props} />;
  return (
    <Question instruction={strings.items.listening} prompt={<Listen asset={word.audioAsset} />}>
      <Options {...props} />
      {!props.feedback && <CannotListen />}
    </Question>
  );
}

export function PhraseQuizItem({ phrase, ...props }: PhraseItemProps): ReactElement {
  const [hasRead, setHasRead] = useState(false);
  const textInstead = useTextInstead(phrase.audioAsset);
  useAutoplay(phrase.audioAsset);
  // Unheard, several options could fill the gap, so the sentence is read first.
  if (textInstead && !hasRead && !props.feedback) {
    return (
      <Question
        instruction={strings.items.phraseRead}
        prompt={<PhraseBlock phrase={phrase} size={22} />}
        footer={<Button takeFocus label={strings.items.ready} onPress={() => setHasRead(true)} />}
      />
    );
  }
  const prompt = (
    <>
      {!textInstead && <Listen asset={phrase.audioAsset} />}
      <GappedPhrase phrase={phrase} filled={props.feedback !== null} />
    </>
  );
  return (
    <Question instruction={textInstead ? strings.items.cloze : strings.items.phraseQuiz} prompt={prompt}>
      <Options {...props} />
      {!textInstead && !props.feedback && <CannotListen />}
    </Question>
  );
}
