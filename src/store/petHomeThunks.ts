import type { Badge } from '../data/badges';
import type { ShopItemId } from '../data/shop';
import { awardBadges, listDueBadges } from '../engine/badges';
import { purchaseItem, toggleEquipped } from '../engine/shop';
import { updateActiveExplorer } from './familyThunks';
import type { AppThunk } from './rootReducer';
import { selectActiveExplorer } from './selectors';

export function buyItem(itemId: ShopItemId): AppThunk {
  return updateActiveExplorer((explorer, { now }) => purchaseItem(explorer, itemId, now));
}

export function toggleItem(itemId: ShopItemId): AppThunk {
  return updateActiveExplorer((explorer, { now }) => toggleEquipped(explorer, itemId, now));
}

/** Stores the active explorer's due badges and returns them. */
export function claimDueBadges(): AppThunk<Badge[]> {
  return (dispatch, getState) => {
    const explorer = selectActiveExplorer(getState());
    dispatch(updateActiveExplorer(awardBadges));
    return explorer ? listDueBadges(explorer) : [];
  };
}
