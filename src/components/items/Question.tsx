import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { Caption } from '../common/Label';
import { layout } from '../common/layout';
import { Footer } from '../common/Screen';

interface Props {
  instruction: string;
  prompt: ReactNode;
  /** The ways to answer, below the card. */
  children?: ReactNode;
  footer?: ReactNode;
  /** Keeps the end in view when the keyboard or the feedback takes the room. */
  followEnd?: boolean;
}

export function Question({ instruction, prompt, children, footer, followEnd }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const follow = (): void => {
    if (followEnd) scroll.current?.scrollToEnd({ animated: false });
  };
  return (
    <>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        onLayout={follow}
        onContentSizeChange={follow}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View testID="question" style={[layout.studyCard, layout.stack, styles.card]}>
          <Caption role="heading">{instruction}</Caption>
          {prompt}
        </View>
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.s, paddingHorizontal: space.l, paddingTop: space.xxs, paddingBottom: space.m },
  card: { padding: space.xl, marginBottom: space.xxs },
});
