import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useIsForeground } from '../../services/useIsForeground';
import { useAppDispatch } from '../../store/hooks';
import { claimDueNudge, countPlayTime } from '../../store/playThunks';

const FLUSH_INTERVAL_MS = 5000;

interface PlayTime {
  /** The minute mark of the nudge to show. Counting stops until it is dismissed. */
  nudgeMinutes: number | null;
  dismissNudge(): void;
}

/** Adds foreground time to today's play while `isPlaying`, and reports a due break nudge. */
export function usePlayTime(isPlaying: boolean): PlayTime {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const [nudgeMinutes, setNudgeMinutes] = useState<number | null>(null);
  const isCounting = isPlaying && isForeground && nudgeMinutes === null;

  useEffect(() => {
    if (!isCounting) return undefined;
    let countedUntil = clock.getMonotonicTime();
    const flushSeconds = (): void => {
      const seconds = Math.round((clock.getMonotonicTime() - countedUntil) / 1000);
      countedUntil += seconds * 1000;
      if (seconds > 0) dispatch(countPlayTime(seconds));
    };
    const interval = setInterval(() => {
      flushSeconds();
      const dueMinutes = dispatch(claimDueNudge());
      if (dueMinutes !== null) setNudgeMinutes(dueMinutes);
    }, FLUSH_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      flushSeconds();
    };
  }, [clock, dispatch, isCounting]);

  return { nudgeMinutes, dismissNudge: () => setNudgeMinutes(null) };
}
