import type { TrickSlip } from '../trickRules';
import { getSum, type RaftData } from './model';

export const LOST_TEN_SLIP: TrickSlip<RaftData> = {
  hint: 'A ten got lost! The ones fill a whole raft, so count that ten too.',
  description: 'Leaving out the new ten that the ones make',
  activity: 'Join two piles of 6 to 9 beans. Put ten in a cup, then name the cup and the leftovers together.',
  listAnswers: (data) => ((data.addends[0] % 10) + (data.addends[1] % 10) >= 10 ? [getSum(data) - 10] : []),
};
