import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { backdrop } from '../../assets/art/piggy-bank';
import { sumValues } from '../../engine/arrays';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { getCenter } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import type { Denomination } from '../kit/money/denominations';
import { PriceTag } from '../kit/money/PriceTag';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Bank } from './Bank';
import { Belt } from './Belt';
import { getBeltFrame, getGoalCenter, getPigFrame, getSignFrame } from './layout';
import { BANK_CAPACITY, listBankCoins, type CoinsData, type CoinsMove } from './model';
import { ToyShelf } from './ToyShelf';

type Props = SceneProps<CoinsData, CoinsMove>;

function SaveControls({
  item,
  move,
  onChange,
  onCommit,
}: Pick<Props, 'item' | 'move' | 'onChange' | 'onCommit'>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const removeLastCoin = useLatestCallback(() =>
    onChange({ ...move, addedCoins: move.addedCoins.slice(0, -1) }),
  );
  const commitMove = useLatestCallback(() => onCommit(move));
  const { beltCoins, savedCoins, requiredCount } = item.data;
  const hasRoom = savedCoins.length + move.addedCoins.length < (requiredCount ?? BANK_CAPACITY);
  const addCoin = (coin: Denomination): boolean => {
    playEffect(hasRoom ? 'clink' : 'thud');
    if (hasRoom) onChange({ ...move, addedCoins: [...move.addedCoins, coin] });
    return hasRoom;
  };
  return (
    <>
      <SceneButton
        label="Take the last coin out"
        icon="arrow-undo"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        disabled={move.addedCoins.length === 0}
        frame={{ x: 12, y: sceneHeight - 72, width: 66, height: 64 }}
        onPress={removeLastCoin}
      />
      <SceneButton
        label="Save!"
        icon="checkmark-sharp"
        soundEffect={null}
        frame={{ x: 90, y: sceneHeight - 72, width: 180, height: 64 }}
        onPress={commitMove}
      />
      <Belt coins={beltCoins} level={item.level} isValueShown={item.hasSupport} onTake={addCoin} />
      <GuideHand
        controlId="piggy-bank/flick"
        from={getCenter(getBeltFrame(sceneHeight))}
        to={getCenter(getPigFrame(sceneHeight))}
      />
    </>
  );
}

function Scene({ item, move, phase, focus, solvedCount, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { task, goalCents, requiredCount } = item.data;
  const goalCenter = getGoalCenter(sceneHeight);
  const coins = listBankCoins(item.data, move, phase);
  // After a wrong count, running totals would give the answer away.
  const isCounted = phase === 'right' || (phase === 'wrong' && task !== 'count');
  const isTotalShown = isCounted || phase === 'solution' || item.level === 1;

  return (
    <>
      <Bank
        coins={coins}
        ringCount={requiredCount ?? 0}
        countedCount={isCounted ? coins.length : (move.countedCount ?? 0)}
        isValueShown={item.hasSupport}
        focus={focus}
      />
      <ToyShelf solvedCount={solvedCount} />
      <PriceTag
        center={{ x: goalCenter.x, y: goalCenter.y + (phase === 'right' ? 6 : 42) }}
        productName="toy"
        priceCents={task === 'count' && phase !== 'right' ? null : goalCents}
      />
      <Box frame={{ x: 284, y: sceneHeight - 256, width: 74, height: 89 }}>
        <ScenePet width={74} />
      </Box>
      {task === 'save' ? (
        <>
          {isTotalShown && <AnswerSign frame={getSignFrame(sceneHeight)} text={`${sumValues(coins)}¢`} />}
          <SaveControls item={item} move={move} onChange={onChange} onCommit={onCommit} />
        </>
      ) : (
        <>
          <AnswerSign frame={getSignFrame(sceneHeight)} text={move.digits === '' ? '' : `${move.digits}¢`} />
          <SceneKeypad
            value={move.digits}
            maxLength={3}
            onChange={(digits) => onChange({ ...move, digits })}
            onSubmit={() => onCommit(move)}
          />
        </>
      )}
      <Burst center={goalCenter} isActive={phase === 'right'} />
    </>
  );
}

export const view: GameView<CoinsData, CoinsMove> = { Scene, backdrop, playOutMs: 1400 };
