import type { ReactNode } from 'react';
import { backdrop, rubble } from '../../assets/art/boulder-smash';
import { Picture } from '../../components/Picture';
import { AnswerSign } from '../kit/AnswerSign';
import { Burst } from '../kit/Burst';
import { getFrameStyle } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SCENE_KEYPAD_HEIGHT, SceneKeypad } from '../kit/SceneKeypad';
import { useSceneLayout } from '../kit/Stage';
import type { GameView, SceneProps } from '../types';
import { Boulder } from './Boulder';
import { ChiselControls } from './ChiselControls';
import { Fossil } from './Fossil';
import { getBoulderLayout, getCutOffset, getLedgeY } from './layout';
import { Miner, MINER_HEIGHT } from './Miner';
import { formatSentence, listCrystals, splitBoulder, type BoulderData, type BoulderMove } from './model';
import { Wagons } from './Wagons';

/** From this level a tarp hides the first wagon's crystals, so the child works from its numeral. */
const FIRST_COVERED_LEVEL = 4;

function Scene({
  item,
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
  const chiselTip = { x: layout.frame.x + getCutOffset(layout, move.cutIndex), y: layout.frame.y + 8 };
  // The pieces roll only after a commit, so that smashing and undoing cannot reveal which cut fits.
  const isRevealed = phase === 'right' || phase === 'wrong' || phase === 'solution';
  const split = isRevealed && move.isSplit ? splitBoulder(data, move.cutIndex) : null;
  const isCalculation = data.task !== 'partners';
  const signFrame = { x: 58, y: sceneHeight - SCENE_KEYPAD_HEIGHT - 51, width: 244, height: 48 };

  return (
    <>
      <Fossil bottomY={layout.frame.y - MINER_HEIGHT} solvedCount={solvedCount} />
      <Wagons
        data={data}
        split={split}
        isCovered={isCalculation && item.level >= FIRST_COVERED_LEVEL && !item.hasSupport && !isRevealed}
        focus={focus}
      />
      {move.isSplit && (
        <Picture
          source={rubble}
          style={getFrameStyle({ x: 60, y: getLedgeY(sceneHeight) - 40, width: 240, height: 36 })}
        />
      )}
      <Miner
        chiselTip={split ? { x: 140, y: getLedgeY(sceneHeight) - 10 } : chiselTip}
        hasStruck={move.isSplit && !split}
      />
      <Boulder
        layout={layout}
        crystals={crystals}
        move={move}
        split={split}
        arePiecesLabelled={isCalculation}
        hasSupport={item.hasSupport}
      />
      <AnswerSign frame={signFrame} text={formatSentence(data, move.digits || '?')} fontSize={24} />
      {move.isSplit ? (
        <>
          <SceneButton
            label="Put the boulder back together"
            icon="arrow-undo"
            variant="neutral"
            isLabelHidden
            soundEffect="undo"
            frame={{ ...signFrame, x: 7, width: 48 }}
            onPress={() => onChange({ ...move, isSplit: false, digits: '' })}
          />
          <SceneKeypad
            value={move.digits}
            maxLength={2}
            onChange={(digits) => onChange({ ...move, digits })}
            onSubmit={() => onCommit(move)}
          />
        </>
      ) : (
        <ChiselControls
          layout={layout}
          crystals={crystals}
          cutIndex={move.cutIndex}
          onAim={(cutIndex) => onChange({ ...move, cutIndex })}
          // Committing an unaimed chisel is no answer; it brings up the prompt to slide it.
          onSmash={() => (move.cutIndex === 0 ? onCommit(move) : onChange({ ...move, isSplit: true }))}
        />
      )}
      <Burst center={chiselTip} size={130} isActive={move.isSplit} />
      <Burst center={{ x: 180, y: 80 }} size={220} isActive={phase === 'right'} />
      <GuideHand
        controlId="boulder-smash/aim"
        from={{ x: layout.frame.x + 20, y: chiselTip.y }}
        to={{ x: layout.frame.x + layout.frame.width - 20, y: chiselTip.y }}
      />
      {move.cutIndex > 0 && (
        <GuideHand
          key={move.cutIndex}
          controlId="boulder-smash/smash"
          from={{ x: 240, y: sceneHeight - 64 }}
        />
      )}
    </>
  );
}

export const view: GameView<BoulderData, BoulderMove> = { Scene, backdrop, playOutMs: 1600 };
