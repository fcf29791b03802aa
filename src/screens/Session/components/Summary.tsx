import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { Figures, type Figure } from '@/components/common/Figures';
import { Icon } from '@/components/common/Icon';
import { Caption, Heading, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { Footer } from '@/components/common/Screen';
import { AudioNotice } from '@/components/common/Speaker';
import { Tappable } from '@/components/common/Tappable';
import { strings } from '@/constants/strings';
import { color, space, tone } from '@/constants/theme';
import { resultsOf, type Results } from '@/rules/steps';
import { play } from '@/stores/sound';
import type { Session } from '@/types/session';

export function accuracyFigure({ right, scored }: Results): Figure {
  return {
    label: strings.summary.accuracy,
    value: scored > 0 ? strings.percent(right, scored) : strings.noFigure,
  };
}

function ResultRows({ session, ids }: { session: Session; ids: readonly string[] }): ReactElement[] {
  const { trickyIds } = resultsOf(session.steps);
  return ids.flatMap((id, index) => {
    const subject = session.words.get(id) ?? session.phrases.get(id);
    if (!subject) return [];
    const tricky = trickyIds.has(id);
    return (
      <Tappable
        key={id}
        onPress={() => void play(subject.audioAsset)}
        style={[layout.row, styles.result, index > 0 && layout.topHairline]}
      >
        <Label size={18} weight="semibold" style={layout.fill}>
          {'lemma' in subject ? subject.lemma : subject.text}
        </Label>
        {tricky && <Caption>{strings.summary.tricky}</Caption>}
        <Icon
          name={tricky ? 'refresh-circle' : 'checkmark-circle'}
          color={tone[tricky ? 'almost' : 'correct'].text}
        />
      </Tappable>
    );
  });
}

interface Props {
  session: Session;
  emblem: ReactNode;
  title: string;
  subtitle?: string;
  figures: readonly Figure[];
  /** The words and phrases to list. */
  ids: readonly string[];
  onDone: () => void;
}

export function Summary({ session, emblem, title, subtitle, figures, ids, onDone }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { paddingTop: top }]}>
      <LinearGradient colors={[color.blue100, color.pageClear]} style={[styles.sky, { height: top + 240 }]} />
      <ScrollView contentContainerStyle={[layout.stack, styles.content]}>
        <View style={[layout.center, layout.tightStack, styles.top]}>
          {emblem}
          <Heading size={28} centered>
            {title}
          </Heading>
          {subtitle && (
            <Caption color={color.textOnTint} centered>
              {subtitle}
            </Caption>
          )}
        </View>
        <Figures figures={figures} />
        <AudioNotice />
        {ids.length > 0 && (
          <View style={[layout.card, styles.results]}>
            <ResultRows session={session} ids={ids} />
          </View>
        )}
      </ScrollView>
      <Footer>
        <Button takeFocus label={strings.done} onPress={onDone} />
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { paddingHorizontal: space.l, paddingBottom: space.xs },
  top: { paddingTop: space.xl, paddingBottom: space.s },
  results: { gap: 0, paddingVertical: space.xxs, paddingHorizontal: space.l },
  result: { paddingVertical: space.xs, gap: space.xs },
});
