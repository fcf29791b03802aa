import { useEffect, useState, type ReactElement } from 'react';

import { strings } from '@/constants/strings';
import { productionProblem } from '@/rules/answers';
import { autoplay, play, useSound, useUnavailable } from '@/stores/sound';

import { PhraseBlock } from '../cards/PhraseBlock';
import { Headword } from '../cards/WordBlock';
import { Button } from '../common/Button';
import { Chips } from '../common/Chips';
import { Label } from '../common/Label';
import { ClozeSentence } from './GapSentence';
import { Listen, useTextInstead } from './Listen';
import { TypedQuestion } from './TypedQuestion';
import type { ItemProps, PhraseItemProps, WordItemProps } from './types';
import { useAutoplay } from './useAutoplay';

const LAB_RATES = [0.75, 1, 1.25];

export function TypingItem({ word, ...props }: WordItemProps): ReactElement {
  const hint = word.lemma.charAt(0) + word.lemma.slice(1).replace(/\p{L}/gu, '_');
  const prompt = (
    <>
      <Label size={22} weight="semibold">
        {word.meaning}
      </Label>
      <ClozeSentence word={word} size={16} filling={props.feedback ? word.lemma : hint} />
    </>
  );
  return <TypedQuestion {...props} instruction={strings.items.typing} prompt={prompt} />;
}

interface DictationProps extends ItemProps {
  asset: string;
  /** Takes the place of the sound when that is unavailable. */
  text: ReactElement;
  hint?: string;
}

function Dictation({ asset, text, hint, ...props }: DictationProps): ReactElement {
  const copied = useTextInstead(asset);
  useAutoplay(asset);
  const prompt = (
    <>
      {copied ? text : <Listen asset={asset} />}
      {hint && <Label centered={!copied}>{hint}</Label>}
    </>
  );
  return (
    <TypedQuestion
      {...props}
      copied={copied}
      instruction={strings.items[copied ? 'copy' : 'dictation']}
      prompt={prompt}
    />
  );
}

export function DictationItem({ word, ...props }: WordItemProps): ReactElement {
  return <Dictation {...props} asset={word.audioAsset} text={<Headword word={word} />} hint={word.meaning} />;
}

export function ProductionItem({ word, ...props }: WordItemProps): ReactElement {
  const prompt = (
    <>
      <Headword word={word} />
      <Label>{word.meaning}</Label>
    </>
  );
  return (
    <TypedQuestion
      {...props}
      instruction={strings.items.production}
      prompt={prompt}
      findProblem={(text) => productionProblem(word, text)}
    />
  );
}

export function PhraseDictationItem({ phrase, ...props }: PhraseItemProps): ReactElement {
  return <Dictation {...props} asset={phrase.audioAsset} text={<PhraseBlock phrase={phrase} size={22} />} />;
}

export function ListeningLabItem({ phrase, ...props }: PhraseItemProps): ReactElement {
  const asset = phrase.audioAsset;
  const rate = useSound((state) => state.labRate);
  const [hidden, setHidden] = useState(true);
  const unavailable = useUnavailable(asset);
  const copied = useTextInstead(asset, !hidden);
  useEffect(() => autoplay(asset, useSound.getState().labRate), [asset]);

  function playAt(labRate: number): void {
    useSound.setState({ labRate });
    void play(asset, labRate);
  }

  const prompt = (
    <>
      <Listen asset={asset} rate={rate} />
      <Chips
        label={strings.audio.speed}
        values={LAB_RATES}
        selected={rate}
        nameOf={(value) => `${value}×`}
        onSelect={playAt}
      />
      {!unavailable && (
        <Button
          role="switch"
          aria-checked={hidden}
          compact
          look={hidden ? 'info' : 'quiet'}
          icon={hidden ? 'checkbox' : 'square-outline'}
          label={strings.audio.hideText}
          onPress={() => setHidden(!hidden)}
        />
      )}
      {(!hidden || unavailable) && (
        <Label size={20} weight="semibold">
          {phrase.text}
        </Label>
      )}
    </>
  );
  return (
    <TypedQuestion
      {...props}
      copied={copied}
      instruction={strings.items[unavailable ? 'copy' : 'dictation']}
      prompt={prompt}
    />
  );
}
