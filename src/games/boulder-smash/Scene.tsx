import { Fragment, type ReactNode } from 'react';
import { backdrop } from '../../assets/art/boulder-smash';
import { Burst } from '../kit/Burst';
import { MESSAGE_CLEARANCE, SCENE_WIDTH } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { useSceneLayout } from '../kit/Stage';
import { useKeypadDelay } from '../kit/useKeypadDelay';
import type { GameView, SceneProps } from '../types';
import { Boulder } from './Boulder';
import { ChiselControls } from './ChiselControls';
import { Fossil } from './Fossil';
import { getBoulderLayout, getCutOffset, getLedgeY, getSurfaceDepth } from './layout';
import { Miner, MINER_HEIGHT } from './Miner';
import { listCrystals, splitBoulder, type BoulderData, type BoulderMove } from './model';
import { Quarry } from './Quarry';
import { Train, TRAIN_GONE_MS } from './Train';

/** From this level a tarp hides the first cart's crystals, so the child works from its numeral. */
const FIRST_COVERED_LEVEL = 4;
/** Once the carts are loaded, the miner steps back this far, so that it hides none of their crystals. */
const CARGO_CLEARANCE = 22;

function Scene({
  item,
  itemIndex,
  move,
  phase,
  focus,
  solvedCount,
  onChange,
  onCommit,
}: SceneProps<BoulderData, BoulderMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { data } = item;
  const crystals = listCrystals(data.boulder);
  const layout = getBoulderLayout(crystals.length, sceneHeight);
  const cutOffset = getCutOffset(layout, move.cutIndex);
  const chiselTip = {
    x: layout.frame.x + cutOffset,
    y: layout.frame.y + getSurfaceDepth(layout, cutOffset) + 8,
  };
  const isKeypadShown = useKeypadDelay(move.isSplit);
  // The pieces roll only after a commit, so that smashing and undoing cannot reveal which cut fits.
  const isRevealed = phase === 'right' || phase === 'wrong' || phase === 'solution';
  const split = isRevealed && move.isSplit ? splitBoulder(data, move.cutIndex) : null;
  // Over the larger piece, where it cannot cover a numeral.
  const undoButtonX = chiselTip.x > SCENE_WIDTH / 2 ? 4 : SCENE_WIDTH - 52;
  const isCalculation = data.task !== 'partners';

  return (
    <>
      <Fossil bottomY={layout.frame.y - MINER_HEIGHT} solvedCount={solvedCount} />
      <Quarry impactPoint={chiselTip} hasStruck={move.isSplit} isLifted={isKeypadShown}>
        <Fragment key={itemIndex}>
          <Boulder
            layout={layout}
            crystals={crystals}
            move={move}
            split={split}
            arePiecesLabelled={isCalculation}
            hasSupport={item.hasSupport}
          />
          <Miner
            chiselTip={split ? { x: 116, y: getLedgeY(sceneHeight) - CARGO_CLEARANCE } : chiselTip}
            petElevation={split ? 0 : getSurfaceDepth(layout, cutOffset) / 2}
            hasStruck={move.isSplit && !split}
          />
          <Train
            data={data}
            digits={move.digits}
            split={split}
            isCovered={isCalculation && item.level >= FIRST_COVERED_LEVEL && !item.hasSupport && !isRevealed}
            focus={focus}
          />
        </Fragment>
      </Quarry>
      {isKeypadShown && (
        <>
          {!split && (
            <SceneButton
              label="Put the boulder back together"
              icon="arrow-undo"
              variant="neutral"
              isLabelHidden
              soundEffect="undo"
              frame={{ x: undoButtonX, y: MESSAGE_CLEARANCE, width: 48, height: 48 }}
              onPress={() => onChange({ ...move, isSplit: false, digits: '' })}
            />
          )}
          <SceneKeypad
            value={move.digits}
            maxLength={2}
            onChange={(digits) => onChange({ ...move, digits })}
            onSubmit={() => onCommit(move)}
          />
        </>
      )}
      {!move.isSplit && (
        <ChiselControls
          layout={layout}
          crystals={crystals}
          cutIndex={move.cutIndex}
          onAim={(cutIndex) => onChange({ ...move, cutIndex })}
          // Committing an unaimed chisel is no answer; it brings up the prompt to slide it.
          onSmash={() => (move.cutIndex === 0 ? onCommit(move) : onChange({ ...move, isSplit: true }))}
        />
      )}
      <Burst center={{ x: 180, y: 80 }} size={220} isActive={phase === 'right'} />
      <GuideHand
        controlId="boulder-smash/aim"
        from={{ x: layout.frame.x + 20, y: layout.frame.y + 40 }}
        to={{ x: layout.frame.x + layout.frame.width - 20, y: layout.frame.y + 40 }}
      />
      {move.cutIndex > 0 && (
        <GuideHand
          key={move.cutIndex}
          controlId="boulder-smash/smash"
          from={{ x: 240, y: sceneHeight - 44 }}
        />
      )}
    </>
  );
}

export const view: GameView<BoulderData, BoulderMove> = { Scene, backdrop, playOutMs: TRAIN_GONE_MS };
