import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Heading, Label } from '@/components/common/Label';
import { layout } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Group, Row } from '@/components/common/Rows';
import { useSaving } from '@/components/common/useSaving';
import { strings } from '@/constants/strings';
import { color, space, tone } from '@/constants/theme';
import { resetProgress } from '@/stores/today';

const text = strings.settings;

export function ResetProgress(): ReactElement {
  const [stage, setStage] = useState<'idle' | 'asking' | 'done'>('idle');
  const { save, failure } = useSaving();
  const cancel = (): void => setStage('idle');
  async function confirm(): Promise<void> {
    if (await save(resetProgress)) setStage('done');
  }
  return (
    <>
      {stage === 'done' && <Notice look="correct" icon="checkmark-circle" text={text.resetDone} />}
      <Group>
        <Row
          icon="trash-outline"
          label={text.reset}
          tint={tone.wrong.text}
          onPress={() => setStage('asking')}
        />
      </Group>
      <Modal
        transparent
        visible={stage === 'asking'}
        onRequestClose={cancel}
        aria-label={text.resetTitle}
        statusBarTranslucent
      >
        <ScrollView style={styles.scrim} contentContainerStyle={[layout.center, styles.around]}>
          <View style={[layout.card, styles.dialog]}>
            <Heading size={20}>{text.resetTitle}</Heading>
            <Label>{text.resetWarning}</Label>
            {failure}
            <Button look="outline" label={strings.cancel} onPress={cancel} />
            <Button look="danger" label={text.resetConfirm} onPress={() => void confirm()} />
          </View>
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: color.scrim },
  around: { flexGrow: 1, padding: space.l },
  dialog: { maxWidth: 400, padding: space.xl },
});
