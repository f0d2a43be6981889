import { useEffect, useRef } from 'react';
import Toast from 'react-native-toast-message';
import { showToast } from '../../components/ToastHost';
import type { Badge } from '../../data/badges';
import { formatList } from '../../engine/words';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { claimDueBadges } from '../../store/petHomeThunks';
import { selectActiveExplorer } from '../../store/selectors';
import { BADGE_PICTURES } from './pictures';

function announceBadges(badges: Badge[]): void {
  const lastBadge = badges.at(-1);
  if (!lastBadge) return;
  showToast({
    title: badges.length === 1 ? 'New badge!' : `${badges.length} new badges!`,
    message: formatList(badges.map(({ name }) => name)),
    picture: BADGE_PICTURES[lastBadge.id],
  });
}

/** Awards badges with a toast when a session closes, and hides the toast when the next one opens. Mount once. */
export function useBadgeAwards(): void {
  const dispatch = useAppDispatch();
  const isSessionOpen = useAppSelector((state) => Boolean(selectActiveExplorer(state)?.openSession));
  const wasSessionOpenRef = useRef(false);

  useEffect(() => {
    if (isSessionOpen) Toast.hide();
    else if (wasSessionOpenRef.current) announceBadges(dispatch(claimDueBadges()));
    wasSessionOpenRef.current = isSessionOpen;
  }, [dispatch, isSessionOpen]);
}
