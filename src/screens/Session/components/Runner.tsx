import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Notice } from '@/components/common/Notice';
import { Footer, Page } from '@/components/common/Screen';
import { ItemView } from '@/components/items/ItemView';
import { strings } from '@/constants/strings';
import { answer, retrySave, useSession, type Feedback } from '@/stores/session';
import type { Place, Session } from '@/types/session';

import { FeedbackPanel } from './FeedbackPanel';
import { SessionHeader } from './SessionHeader';

/** Feedback for the drills that never pause. */
function LastResult({ session, result }: { session: Session; result: Feedback }): ReactElement {
  const word = session.words.get(result.item.itemId);
  const isRight = result.judgement.verdict === 'correct';
  return (
    <Footer>
      <Notice
        look={isRight ? 'correct' : 'wrong'}
        icon={isRight ? 'checkmark-circle' : 'close-circle'}
        text={`${isRight ? strings.feedback.correct : strings.feedback.wrong} ${word?.lemma}: ${word?.meaning}`}
      />
    </Footer>
  );
}

export function Runner({
  session,
  place,
  onClose,
}: {
  session: Session;
  place: Place;
  onClose: () => void;
}): ReactElement {
  const lastResult = useSession((state) => state.lastResult);
  const feedback = useSession((state) => (state.showingFeedback ? state.lastResult : null));
  const saveFailed = useSession((state) => state.unsaved !== null);
  const neverPauses = session.kind === 'speedTest' || session.kind === 'matching';
  return (
    // Android draws edge to edge, so it leaves making room for the keyboard to the app, as iOS does.
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Page>
        <SessionHeader session={session} place={place} answered={feedback !== null} onClose={onClose} />
        <ItemView session={session} place={place} feedback={feedback} onReply={answer} />
        {feedback && <FeedbackPanel session={session} feedback={feedback} />}
        {neverPauses && lastResult && !saveFailed && <LastResult session={session} result={lastResult} />}
        {saveFailed && (
          <Footer>
            <Notice look="wrong" icon="alert-circle" text={strings.saveFailed} />
            <Button takeFocus label={strings.tryAgain} onPress={() => void retrySave()} />
          </Footer>
        )}
      </Page>
    </KeyboardAvoidingView>
  );
}
