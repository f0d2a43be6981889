import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { Pet } from '../../components/pet/Pet';
import type { RoundSummary } from '../../engine/roundSummary';
import type { Activity } from '../../engine/sessions';
import { Round, type RoundProps } from '../../games/round/Round';
import { useIsForeground } from '../../services/useIsForeground';
import { useAppDispatch, useAppSelector, usePetAppearance } from '../../store/hooks';
import { beginSession, endSession, markControlSeen, submitAnswer } from '../../store/playThunks';
import { selectActiveExplorer, selectSettings } from '../../store/selectors';
import { BreakNudge } from '../breaks/BreakNudge';
import { usePlayTime } from '../breaks/usePlayTime';
import type { RootNavigation } from '../routes';

interface SessionRoundProps extends Pick<RoundProps, 'game' | 'itemLimit' | 'getDifficulty'> {
  activity: Activity;
  /** Called after the session is closed, when the round is complete or the child leaves. */
  onEnd(summary: RoundSummary | null): void;
}

/** Connects a Round to the store: the session, play time, pausing, break nudges and leaving. */
export function SessionRound({ activity, onEnd, ...roundProps }: SessionRoundProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const pet = usePetAppearance();
  // Deferred, so that a new coin does not re-render the round ahead of its verdict.
  const coins = useDeferredValue(useAppSelector((state) => selectActiveExplorer(state)?.profile.coins));
  const seenControlIds = useAppSelector((state) => selectActiveExplorer(state)?.seenControlIds);
  const { timers } = useAppSelector(selectSettings);
  const isForeground = useIsForeground();
  const [isPauseDialogOpen, setIsPauseDialogOpen] = useState(false);
  const { nudgeMinutes, dismissNudge } = usePlayTime(!isPauseDialogOpen);

  const openSession = useEffectEvent(() => dispatch(beginSession(activity)));
  useEffect(() => {
    openSession();
    return () => void dispatch(endSession());
  }, [dispatch]);

  // Android's back button asks first. Navigation that the app starts passes through.
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? setIsPauseDialogOpen(true) : navigation.dispatch(action),
  );

  const finishRound = (): void => onEnd(dispatch(endSession()));
  const resumeRound = (): void => setIsPauseDialogOpen(false);

  return (
    <>
      <Round
        {...roundProps}
        pet={pet}
        coins={coins ?? 0}
        timers={timers}
        isPaused={isPauseDialogOpen || nudgeMinutes !== null || !isForeground}
        seenControlIds={seenControlIds ?? []}
        onControlSeen={(controlId) => dispatch(markControlSeen(controlId))}
        // One task later, so that the engine and the save do not delay the verdict.
        onAnswer={(report) => setTimeout(() => dispatch(submitAnswer(report)))}
        onPause={() => setIsPauseDialogOpen(true)}
        onComplete={finishRound}
      />
      {nudgeMinutes !== null && <BreakNudge minutes={nudgeMinutes} onDismiss={dismissNudge} />}
      {isPauseDialogOpen && nudgeMinutes === null && (
        <Dialog
          title="Paused"
          message="If you leave now, you keep your coins."
          illustration={<Pet appearance={pet} width={110} />}
          actions={[
            { label: 'Keep playing', icon: 'play', variant: 'accent', onPress: resumeRound },
            { label: 'Leave', icon: 'exit-outline', variant: 'neutral', onPress: finishRound },
          ]}
          onDismiss={resumeRound}
        />
      )}
    </>
  );
}
