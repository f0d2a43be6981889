import { useState, type ComponentProps, type ReactNode } from 'react';
import { backdrop } from '../../assets/art/coin-dash';
import { createRange, getElement } from '../../engine/arrays';
import { AnswerSign } from '../kit/AnswerSign';
import { Burst } from '../kit/Burst';
import { getCenter, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Belt } from './Belt';
import { Cart, getCartFrame, getCartSlotCenter } from './Cart';
import { CoinSlot } from './CoinSlot';
import { Gate, GATE_SLOT_CENTER, GateLock, getGateFrame } from './Gate';
import { GemGarland } from './GemGarland';
import { LampBoard } from './LampBoard';
import { getBeltLayout, getRailY } from './layout';
import { formatFact, grabCoin, listTermValues, setSlot, type CoinDashData, type CoinDashMove } from './model';

type Props = SceneProps<CoinDashData, CoinDashMove>;
type SlotState = Omit<ComponentProps<typeof CoinSlot>, 'holderName' | 'center' | 'size'>;

/** Beyond level 1, grabbed coins light no lamps until they are committed; given coins do only as a support. */
function listLampTerms({ item, move, phase }: Pick<Props, 'item' | 'move' | 'phase'>): (number | null)[] {
  const { terms } = item.data;
  const isRevealed = phase === 'right' || phase === 'wrong' || phase === 'solution';
  if (isRevealed || item.level === 1) return listTermValues(item.data, move);
  return terms.map((term, index) => (item.hasSupport || index === terms.length - 1 ? term : null));
}

function Scene({ item, itemIndex, move, phase, focus, solvedCount, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const belt = getBeltLayout(sceneHeight);
  const [grabPosition, setGrabPosition] = useState(belt.center);
  const cartFrame = getCartFrame(getRailY(sceneHeight));
  const gateFrame = getGateFrame(getRailY(sceneHeight));
  const { terms, coins } = item.data;
  const addendCount = terms.length - 1;
  const values = listTermValues(item.data, move);
  const lampTerms = listLampTerms({ item, move, phase });

  const handleGrab = (coin: number, position: Point): void => {
    playEffect('clink');
    setGrabPosition(position);
    onChange(grabCoin(item.data, move, coin));
  };
  const getSlotState = (termIndex: number, origin: Point): SlotState => ({
    givenCoin: getElement(terms, termIndex),
    grabbedCoin: getElement(move.grabbedCoins, termIndex),
    grabPosition: { x: grabPosition.x - origin.x, y: grabPosition.y - origin.y },
    hasDots: item.hasSupport,
    onRemove: () => onChange(setSlot(move, termIndex, null)),
  });

  return (
    <>
      <GemGarland solvedCount={solvedCount} />
      <Gate frame={gateFrame} />
      {phase === 'right' && (
        <AnswerSign
          frame={{ x: cartFrame.x + 10, y: cartFrame.y + 18, width: 216, height: 54 }}
          text={formatFact(item.data, move)}
          fontSize={addendCount === 2 ? 26 : 21}
        />
      )}
      <Belt
        coins={coins}
        grabbedCoins={move.grabbedCoins}
        hasDots={item.hasSupport}
        layout={belt}
        onGrab={handleGrab}
      />
      <Cart key={itemIndex} frame={cartFrame} slotCount={addendCount}>
        {createRange(addendCount).map((index) => (
          <CoinSlot
            key={index}
            holderName="Cart"
            center={getCartSlotCenter(index, addendCount)}
            size={addendCount === 2 ? 64 : 56}
            {...getSlotState(index, cartFrame)}
          />
        ))}
      </Cart>
      <GateLock frame={gateFrame} isFocused={focus === 'gate'}>
        <CoinSlot
          holderName="Gate"
          center={GATE_SLOT_CENTER}
          size={64}
          {...getSlotState(addendCount, gateFrame)}
        />
      </GateLock>
      <LampBoard
        frame={{ x: 6, y: sceneHeight - 70, width: 210, height: 62 }}
        addends={lampTerms.slice(0, -1).map((term) => term ?? 0)}
        total={getElement(lampTerms, -1)}
        focus={focus}
      />
      <SceneButton
        label="Dash!"
        icon="flash"
        soundEffect="whoosh"
        frame={{ x: 222, y: sceneHeight - 71, width: 132, height: 64 }}
        onPress={() => onCommit(move)}
      />
      <Burst center={getCenter(gateFrame)} isActive={phase === 'right'} delayMs={250} />
      <GuideHand controlId="coin-dash/grab" from={{ x: belt.center.x, y: belt.center.y + belt.radius }} />
      {!values.includes(null) && (
        <GuideHand controlId="coin-dash/dash" from={{ x: 320, y: sceneHeight - 56 }} />
      )}
    </>
  );
}

export const view: GameView<CoinDashData, CoinDashMove> = { Scene, backdrop, playOutMs: 1500 };
