import type { ReactNode } from 'react';
import { blueCrystal, crown, garland, greenCrystal, pinkCrystal } from '../../assets/art/coin-dash';
import { Picture } from '../../components/Picture';
import { createRange, getElement } from '../../engine/arrays';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { TrophyRow } from '../kit/TrophyRow';

const CRYSTALS = [pinkCrystal, blueCrystal, greenCrystal];
const TROPHIES = [
  ...createRange(ROUND_ITEM_COUNT - 1).map((index) => ({
    source: getElement(CRYSTALS, index % CRYSTALS.length),
    frame: { x: 10 + index * 32, y: index % 2 === 0 ? 26 : 36, width: 28, height: 38 },
  })),
  { source: crown, frame: { x: 298, y: 22, width: 54, height: 54 } },
];

/** The round's trace: one hanging crystal lights up per solved item, and the last item wins the crown. */
export function GemGarland({ solvedCount }: { solvedCount: number }): ReactNode {
  return (
    <>
      <Picture source={garland} style={getFrameStyle({ x: 0, y: 4, width: SCENE_WIDTH, height: 36 })} />
      <TrophyRow trophies={TROPHIES} solvedCount={solvedCount} />
    </>
  );
}
