import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { strings } from '@/constants/strings';
import { color, font, radius, space, tone } from '@/constants/theme';
import { inputProblem, type InputProblem } from '@/rules/answers';
import { itemTypeOf } from '@/rules/items';

import { Button } from '../common/Button';
import { layout } from '../common/layout';
import { Notice } from '../common/Notice';
import { CannotListen } from './Listen';
import { Question } from './Question';
import type { ItemProps } from './types';

interface Props extends ItemProps {
  instruction: string;
  prompt: ReactNode;
  /** For an item that is heard: whether its text was shown instead, which makes typing it a copy. */
  copied?: boolean;
  findProblem?: (text: string) => InputProblem | null;
}

export function TypedQuestion({
  item,
  feedback,
  onReply,
  instruction,
  prompt,
  copied,
  findProblem = inputProblem,
}: Props): ReactElement {
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<InputProblem | null>(null);
  const isSentence = item.kind === 'production' || itemTypeOf(item.kind) === 'phrase';

  function submit(): void {
    const found = findProblem(text);
    setProblem(found);
    if (found) return;
    Keyboard.dismiss();
    void onReply({ type: 'typed', text, copied: copied ?? false });
  }

  function giveUp(): void {
    Keyboard.dismiss();
    void onReply({ type: 'gaveUp' });
  }

  const footer = (
    <View style={layout.row}>
      {!copied && (
        <Button look="outline" label={strings.items.dontKnow} onPress={giveUp} style={layout.fill} />
      )}
      <Button label={strings.items.check} onPress={submit} style={layout.fill} />
    </View>
  );
  return (
    <Question instruction={instruction} prompt={prompt} footer={!feedback && footer} followEnd>
      <TextInput
        aria-label={strings.items.yourAnswer}
        placeholder={strings.items.yourAnswer}
        placeholderTextColor={color.textSoft}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setProblem(null);
        }}
        onSubmitEditing={submit}
        submitBehavior="submit"
        // The browser's text area sends Return as a submit only with this older property.
        blurOnSubmit={isSentence}
        multiline={isSentence}
        readOnly={feedback !== null}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        enterKeyHint="done"
        style={[
          styles.input,
          isSentence && styles.sentence,
          feedback && { borderColor: tone[feedback.judgement.verdict].border },
        ]}
      />
      {problem && <Notice look="almost" text={strings.items.problems[problem]} />}
      {copied === false && !feedback && <CannotListen />}
    </Question>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: color.blue200,
    outlineColor: color.blue700,
    backgroundColor: color.card,
    color: color.text,
    fontFamily: font.semibold,
    fontSize: 18,
  },
  sentence: { minHeight: 104, maxHeight: 160, textAlignVertical: 'top' },
});
