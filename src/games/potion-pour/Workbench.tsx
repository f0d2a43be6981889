import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { getElement, sumValues } from '../../engine/arrays';
import { getCenter, SCENE_WIDTH, type Frame } from '../kit/geometry';
import { SceneSvg } from '../kit/SceneSvg';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import type { SceneProps } from '../types';
import { BottleRack } from './BottleRack';
import { listUnbottledAmounts } from './bottling';
import { getCauldronFrame, getCupSize, getLevelOffset, listVesselFrames } from './layout';
import type { CapacityData, CapacityMove } from './model';
import { JarControls, JugControls } from './PourControls';
import { EmptyCups, Pourer } from './Pourer';
import { usePouring } from './usePouring';
import { VesselView } from './VesselView';

/** Drops of potion that leap from `sources` into the cauldron. */
function PotionArcs({
  sources,
  color,
  isShown,
}: {
  sources: Frame[];
  color: string;
  isShown: boolean;
}): ReactNode {
  const cauldron = getCauldronFrame(useSceneLayout().sceneHeight);
  const end = { x: cauldron.x + 22, y: cauldron.y + 10 };
  const size = { width: SCENE_WIDTH, height: end.y + 8 };
  const arcs = sources.map((source) => {
    const { x } = getCenter(source);
    return `M${x} ${source.y - 24}C${x + 20} ${source.y - 100} ${end.x - 20} ${source.y - 110} ${end.x} ${end.y}`;
  });
  return (
    <Tween frame={{ x: 0, y: 0, ...size }} opacity={isShown ? 1 : 0} delayMs={200} style={styles.arcs}>
      <SceneSvg {...size}>
        <Path
          d={arcs.join('')}
          fill="none"
          stroke={color}
          strokeWidth={11}
          strokeLinecap="round"
          strokeDasharray={[22, 16, 1, 16]}
        />
      </SceneSvg>
    </Tween>
  );
}

type WorkbenchProps = Pick<
  SceneProps<CapacityData, CapacityMove>,
  'item' | 'move' | 'phase' | 'focus' | 'onChange'
> & { color: string };

/** One item's vessels, with the means to pour into them. */
export function Workbench({
  item: { data, hasSupport },
  move,
  phase,
  focus,
  color,
  onChange,
}: WorkbenchProps): ReactNode {
  const { task, unit, vessels } = data;
  const frames = listVesselFrames(vessels, useSceneLayout().sceneHeight);
  const pouring = usePouring(data, move, onChange);
  const isBottling = task === 'bottle';
  const isDraining = phase === 'right' || (isBottling && phase === 'wrong');
  // Potion that is not meant for the bottles is a spell's share, and goes to the cauldron.
  const hasSpellShare = sumValues(vessels.map(({ initialAmount }) => initialAmount)) > data.target;
  const isBrewed = (index: number): boolean =>
    isBottling
      ? hasSpellShare
      : move.amounts[index] !== 0 && (task !== 'choose' || index === move.pickedIndex);
  const drainedAmounts = isBottling
    ? listUnbottledAmounts(data, move.bottleSizes)
    : move.amounts.map((jugAmount, index) => (isBrewed(index) ? 0 : jugAmount));
  const supportNumbering = hasSupport ? 'support' : 'standard';

  // Between pours, the cup waits over the first jar that has room. Otherwise the index is −1, the last vessel.
  const idleIndex = vessels.findIndex(
    ({ shape, capacity }, index) => shape === 'jar' && move.amounts[index] !== capacity,
  );
  const activeIndex = pouring.activePour?.vesselIndex ?? idleIndex;
  const vessel = getElement(vessels, activeIndex);
  const frame = getElement(frames, activeIndex);
  const amount = getElement(move.amounts, activeIndex);

  return (
    <>
      {vessels.map((shownVessel, index) => (
        <VesselView
          key={index}
          vessel={shownVessel}
          unit={unit}
          frame={getElement(frames, index)}
          amount={getElement(isDraining ? drainedAmounts : move.amounts, index)}
          isDraining={isDraining}
          color={color}
          numbering={focus === 'marks' ? 'all' : supportNumbering}
        />
      ))}
      {unit === 'cup' && task !== 'choose' && <EmptyCups count={amount} vesselFrame={frame} />}
      {!isBottling && (
        <Pourer
          vesselFrame={frame}
          surfaceY={frame.y + getLevelOffset(vessel, frame, amount)}
          cupSize={unit === 'cup' ? getCupSize(vessel, frame) : undefined}
          color={color}
          isPouring={phase === 'asking' && pouring.activePour?.direction === 1}
          isHidden={phase === 'right' || phase === 'wrong'}
        />
      )}
      <PotionArcs sources={frames.filter((_, index) => isBrewed(index))} color={color} isShown={isDraining} />
      {isBottling && (
        <BottleRack
          bottleSizes={move.bottleSizes}
          potionAmount={data.target}
          jugFrames={frames}
          color={color}
        />
      )}
      {task === 'pour' && <JugControls vesselIndex={vessels.length - 1} pouring={pouring} />}
      {vessel.shape === 'jar' && (
        <JarControls
          data={data}
          move={move}
          frames={frames}
          pouring={pouring}
          onPick={(pickedIndex) => onChange({ ...move, pickedIndex })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ arcs: { pointerEvents: 'none' } });
