import { Fragment, type ReactNode } from 'react';
import { backdrop } from '../../assets/art/bridge-builder';
import { getElement } from '../../engine/arrays';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import type { Frame } from '../kit/geometry';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Canyon } from './Canyon';
import { CutPlank, PLANK_FLIGHT_MS } from './CutPlank';
import { GapObjects } from './GapObjects';
import { getGapFrame, getRulerScale, PLANK_HEIGHT } from './layout';
import { getSelectedTool, type LengthData, type LengthMove } from './model';
import { Plank } from './Plank';
import { SawBench } from './SawBench';
import { SlidingTool } from './SlidingTool';
import { ToolRack } from './ToolRack';
import type { Tool } from './tools';

const PET = { width: 60, height: 72 };

/** The visual support: the gap striped in the tool's intervals, or a single unit to estimate from. */
function UnitGuide({ data, tool, gap }: { data: LengthData; tool: Tool; gap: Frame }): ReactNode {
  if (data.task === 'estimate' && tool.unit !== data.unit) return null;
  const { spacing } = getRulerScale(data, tool);
  const width = data.task === 'estimate' ? spacing : gap.width;
  return (
    <Box frame={{ ...gap, width }} style={{ opacity: 0.75 }}>
      <Plank width={width} spacing={spacing} variant="guide" />
    </Box>
  );
}

function Scene({
  item,
  itemIndex,
  move,
  phase,
  focus,
  solvedCount,
  onChange,
  onCommit,
}: SceneProps<LengthData, LengthMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { data } = item;
  const gap = getGapFrame(data, sceneHeight);
  const tool = getSelectedTool(data, move);
  const isEstimate = data.task === 'estimate';
  const hasTwoPlanks = data.task === 'measure-twice';
  const isSolved = phase === 'right' || focus === 'bridge';
  const isBridgeLaid = isSolved || phase === 'wrong';
  const isGuideShown = focus === 'spaces' || (item.hasSupport && move.rulerOffset === 0 && !isBridgeLaid);
  const isCrossing = phase === 'right';
  const petX = isCrossing ? gap.x + gap.width - 4 : gap.x - PET.width + 4;
  useDelayedSoundEffect(isBridgeLaid ? 'thud' : null, PLANK_FLIGHT_MS);

  const getPlankLocation = (toolIndex: number): 'bench' | 'gap' | 'hidden' => {
    const isSelected = toolIndex === move.toolIndex;
    if (isBridgeLaid && (isSelected || hasTwoPlanks)) return 'gap';
    return isSelected ? 'bench' : 'hidden';
  };

  return (
    <>
      <Canyon deckY={gap.y} gapWidth={isEstimate ? 0 : gap.width} solvedCount={solvedCount} />
      <Fragment key={itemIndex}>
        {tool && isGuideShown && <UnitGuide data={data} tool={tool} gap={gap} />}
        <GapObjects data={data} gap={gap} isBridgeLaid={isBridgeLaid} />
        {tool && (!isEstimate || isSolved) && (
          <SlidingTool
            data={data}
            tool={tool}
            gap={gap}
            top={gap.y + PLANK_HEIGHT * (hasTwoPlanks && isBridgeLaid ? 2 : 1)}
            offset={move.rulerOffset}
            isStartFocused={focus === 'start'}
            onSlide={(rulerOffset) => onChange({ ...move, rulerOffset })}
          />
        )}
        {data.tools.length > 1 && (
          <ToolRack
            data={data}
            move={move}
            onSelect={(toolIndex) => onChange({ ...move, toolIndex, rulerOffset: 0 })}
          />
        )}
        {data.tools.map((plankTool, index) => (
          <CutPlank
            key={index}
            data={data}
            tool={plankTool}
            length={getElement(move.cutLengths, index)}
            rowIndex={hasTwoPlanks ? index : 0}
            location={getPlankLocation(index)}
          />
        ))}
      </Fragment>
      <Tween
        frame={{ x: petX, y: gap.y - PET.height + 4, ...PET }}
        durationMs={isCrossing ? 700 : 0}
        delayMs={isCrossing ? PLANK_FLIGHT_MS : 0}
      >
        <ScenePet width={PET.width} />
      </Tween>
      <SawBench data={data} move={move} onChange={onChange} onCommit={onCommit} />
      <Burst center={{ x: gap.x + gap.width + 20, y: gap.y - 36 }} isActive={isCrossing} delayMs={800} />
    </>
  );
}

export const view: GameView<LengthData, LengthMove> = { Scene, backdrop, playOutMs: 1500 };
