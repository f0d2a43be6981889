import { createContext, useContext, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { hood, tread } from '../../assets/art/piggy-bank';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { Conveyor, type ConveyorPiece } from '../kit/Conveyor';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { DENOMINATION_NAMES, type Denomination } from '../kit/money/denominations';
import { MoneyPiece } from '../kit/money/MoneyPiece';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { getBeltSpeed, getSlotLeft, SLOT_WIDTH } from './beltMotion';
import { getBeltFrame } from './layout';

const TREAD = { source: tread, period: 24 };
const HOOD = { y: -8, width: 96, height: 88 };
const HOOD_OVERLAP = 8;

/** Refills per slot. A context, so that a refill re-renders one coin and leaves the conveyor's props unchanged. */
const RefillCountsContext = createContext<Record<number, number>>({});

interface BeltCoinProps {
  coin: Denomination;
  slotIndex: number;
  isValueShown: boolean;
}

function BeltCoin({ coin, slotIndex, isValueShown }: BeltCoinProps): ReactNode {
  const refillCount = useContext(RefillCountsContext)[slotIndex] ?? 0;
  return (
    <AnimatedView key={refillCount} animation={refillCount > 0 ? 'popIn' : null}>
      <MoneyPiece denomination={coin} quarterDiameter={64} isValueShown={isValueShown} />
    </AnimatedView>
  );
}

interface BeltProps {
  coins: Denomination[];
  level: number;
  isValueShown: boolean;
  /** Returns false when the bank has no room. */
  onTake(coin: Denomination): boolean;
}

/** A conveyor of coins, on which a taken coin is replaced at once. */
export function Belt({ coins, level, isValueShown, onTake }: BeltProps): ReactNode {
  const frame = getBeltFrame(useSceneLayout().sceneHeight);
  const { timeScale } = useSceneState();
  const [refillCounts, setRefillCounts] = useState<Record<number, number>>({});

  const takeCoin = useLatestCallback((coin: Denomination, slotIndex: number): boolean => {
    const isAccepted = onTake(coin);
    if (isAccepted) setRefillCounts({ ...refillCounts, [slotIndex]: (refillCounts[slotIndex] ?? 0) + 1 });
    return isAccepted;
  });

  const createPiece = (coin: Denomination, slotIndex: number): ConveyorPiece => ({
    label: `Add a ${DENOMINATION_NAMES[coin]}`,
    onTap: () => takeCoin(coin, slotIndex),
    onDrop: ({ y }) => y > 0 && y < frame.y && takeCoin(coin, slotIndex),
    children: <BeltCoin coin={coin} slotIndex={slotIndex} isValueShown={isValueShown} />,
  });
  return (
    <RefillCountsContext value={refillCounts}>
      <Conveyor
        frame={frame}
        pieces={coins.map(createPiece)}
        slotSize={{ width: SLOT_WIDTH, height: frame.height }}
        getSlotLeft={getSlotLeft}
        unitsPerMs={getBeltSpeed(level, timeScale)}
        tread={TREAD}
      >
        {[HOOD_OVERLAP - HOOD.width, SCENE_WIDTH - HOOD_OVERLAP].map((x) => (
          <Picture key={x} source={hood} contentFit="fill" style={getFrameStyle({ x, ...HOOD })} />
        ))}
      </Conveyor>
    </RefillCountsContext>
  );
}
