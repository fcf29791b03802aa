import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PhraseBlock } from '@/components/cards/PhraseBlock';
import { Example, Gloss } from '@/components/cards/WordBlock';
import { Button } from '@/components/common/Button';
import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { MarkedText } from '@/components/common/MarkedText';
import { useAnnouncement } from '@/components/common/Notice';
import { Footer } from '@/components/common/Screen';
import { Speaker } from '@/components/common/Speaker';
import { useAutoplay } from '@/components/items/useAutoplay';
import { strings } from '@/constants/strings';
import { color, radius, space, tone } from '@/constants/theme';
import { markDifferences } from '@/rules/differences';
import { mayReturn } from '@/rules/steps';
import { moveOn, type Feedback } from '@/stores/session';
import type { Word } from '@/types/content';
import type { Segment, Session, Verdict } from '@/types/session';

const text = strings.feedback;
const ICONS: Record<Verdict, IconName> = {
  correct: 'checkmark-circle',
  almost: 'checkmark-circle-outline',
  wrong: 'close-circle',
};

function titleOf({ item, reply, judgement }: Feedback): string {
  if (judgement.verdict === 'almost') return text.almost;
  if (judgement.verdict === 'correct') return item.kind === 'production' ? text.usedWord : text.correct;
  if (reply.type === 'gaveUp') return mayReturn(item) ? text.gaveUpReturns : text.gaveUp;
  return mayReturn(item) ? text.wrongReturns : text.wrong;
}

function solutionSegments(solution: string, { item, reply, judgement }: Feedback): Segment[] {
  const wasSpelled = reply.type === 'typed' || (reply.type === 'picked' && item.kind === 'phraseOrder');
  return wasSpelled && judgement.verdict !== 'correct'
    ? markDifferences(solution, judgement.answer)
    : [{ text: solution, marked: false }];
}

function WordFeedback({ word, feedback }: { word: Word; feedback: Feedback }): ReactElement {
  const { confusedWith, item, judgement } = feedback;
  const isFirstMeeting = item.kind === 'quiz' || item.kind === 'imageToWord' || item.kind === 'typing';
  return (
    <>
      <View style={layout.spread}>
        <View style={layout.fill}>
          <MarkedText
            testID="solution"
            size={judgement.verdict === 'almost' ? 28 : 22}
            weight="bold"
            mark="difference"
            segments={solutionSegments(word.lemma, feedback)}
          />
          <Label size={14} color={color.textOnTint}>
            {word.meaning}
          </Label>
        </View>
        <Speaker asset={word.audioAsset} text={word.lemma} />
      </View>
      <Example word={word} index={isFirstMeeting ? 0 : 1} />
      {confusedWith && judgement.verdict !== 'correct' && <Gloss word={confusedWith} />}
    </>
  );
}

export function FeedbackPanel({ session, feedback }: { session: Session; feedback: Feedback }): ReactElement {
  const { verdict } = feedback.judgement;
  const [word, phrase] = [session.words.get(feedback.item.itemId), session.phrases.get(feedback.item.itemId)];
  const title = titleOf(feedback);
  useAutoplay((word ?? phrase)?.audioAsset);
  useAnnouncement(`${title} ${word?.lemma ?? phrase?.text}`);
  return (
    <View
      testID="feedback"
      style={[styles.panel, { backgroundColor: tone[verdict].tint, borderColor: tone[verdict].border }]}
    >
      <ScrollView role="alert" contentContainerStyle={styles.content}>
        <View style={[layout.row, styles.title]}>
          <Icon name={ICONS[verdict]} color={tone[verdict].text} />
          <Label size={18} weight="bold" color={tone[verdict].text}>
            {title}
          </Label>
        </View>
        {word && <WordFeedback word={word} feedback={feedback} />}
        {phrase && (
          <PhraseBlock phrase={phrase} mark="difference" segments={solutionSegments(phrase.text, feedback)} />
        )}
      </ScrollView>
      <Footer>
        <Button takeFocus label={strings.next} onPress={moveOn} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '62%',
    borderTopLeftRadius: radius.study,
    borderTopRightRadius: radius.study,
    borderTopWidth: 1,
  },
  content: { gap: space.xs, paddingHorizontal: space.l, paddingTop: space.m },
  title: { gap: space.xs },
});
