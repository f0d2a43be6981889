import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { backdrop, snowCloud } from '../../assets/art/snowball-hills';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { containsPoint, createCenteredFrame, getFrameStyle, SCENE_WIDTH, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, Phase, SceneProps } from '../types';
import { Hills } from './Hills';
import {
  AXIS_OFFSET,
  FALL_DURATION_MS,
  getFloorY,
  getValleyFrame,
  getValueX,
  ROLL_DURATION_MS,
} from './layout';
import {
  listRanges,
  listValleys,
  roundToUnit,
  type HillRange,
  type RoundingData,
  type RoundingMove,
  type Valley,
} from './model';
import { Sled } from './Sled';
import { Snowball, type SnowballLocation } from './Snowball';
import { Snowman } from './Snowman';

/** After a miss the snowball sticks on its slope, which shows the distance without rolling to the answer. */
function getSnowballLocation(phase: Phase, focus?: string): SnowballLocation {
  if (phase === 'right' || focus === 'valley') return 'valley';
  return phase === 'wrong' || focus === 'slope' ? 'slope' : 'cloud';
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
}: SceneProps<RoundingData, RoundingMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const { data } = item;
  const { value, range: askedRange } = data;
  const slots = listRanges(data).flatMap((range) =>
    listValleys(range).map((valley) => ({
      valley,
      range,
      x: getValueX(range, valley.value),
      y: getFloorY(data, range, sceneHeight),
    })),
  );
  const slotIndex = slots.findIndex(
    ({ valley }) => valley.unit === move.valley?.unit && valley.value === move.valley.value,
  );
  const sledSlot = slots[slotIndex];
  const sledPosition: Point = sledSlot ? { x: sledSlot.x, y: sledSlot.y + 2 } : { x: 52, y: sceneHeight - 6 };
  const location = getSnowballLocation(phase, focus);
  // A right multiple of 100 can be in either range; the snowball rolls in the one that holds the sled.
  const snowballRange = location === 'valley' && sledSlot ? sledSlot.range : askedRange;
  const snowballX = getValueX(snowballRange, value);
  const cloudCenter = { x: 150, y: Math.max(116, sceneHeight - 480) };
  useDelayedSoundEffect(location === 'cloud' ? null : 'thud', FALL_DURATION_MS);

  const selectValley = (valley: Valley): void => {
    playEffect('whoosh');
    onChange({ valley });
  };
  const dropSled = (point: Point): void => {
    const slot = slots.find(({ range, valley, y }) =>
      containsPoint(getValleyFrame(range, valley.value, y), point, 1),
    );
    if (slot) selectValley(slot.valley);
  };
  const listHighlightedValues = ({ unit }: HillRange): number[] => {
    if (move.valley) return move.valley.unit === unit ? [move.valley.value] : [];
    const below = value - (value % unit);
    return phase === 'solution' && unit === askedRange.unit ? [below, below + unit] : [];
  };

  return (
    <>
      <Snowman solvedCount={solvedCount} />
      <AnimatedView
        animation="bob"
        style={getFrameStyle(createCenteredFrame({ x: cloudCenter.x - 30, y: cloudCenter.y - 14 }, 190, 90))}
      >
        <Picture source={snowCloud} style={StyleSheet.absoluteFill} />
      </AnimatedView>
      {listRanges(data).map((range) => (
        <Hills
          key={range.unit}
          range={range}
          floorY={getFloorY(data, range, sceneHeight)}
          areCrestsLabelled={
            item.hasSupport || (phase === 'solution' && focus !== 'neighbours' && range === askedRange)
          }
          highlightedValues={listHighlightedValues(range)}
          onSelect={selectValley}
        />
      ))}
      {location !== 'cloud' && sledSlot?.range === snowballRange && (
        <Box
          frame={{
            x: Math.min(snowballX, sledSlot.x),
            y: sledSlot.y + AXIS_OFFSET - 4,
            width: Math.abs(snowballX - sledSlot.x),
            height: 8,
          }}
          label={`The sled is ${Math.abs(value - sledSlot.valley.value)} away from ${value}`}
          style={[styles.distanceBar, phase === 'wrong' && styles.wrongDistanceBar]}
        />
      )}
      <SceneButton
        label="Let it roll!"
        icon="snow"
        soundEffect="whistle"
        frame={{ x: 108, y: sceneHeight - 72, width: 210, height: 64 }}
        onPress={() => onCommit(move)}
      />
      <Sled
        position={sledPosition}
        isCatching={location === 'valley'}
        onTap={() => selectValley(getElement(slots, (slotIndex + 1) % slots.length).valley)}
        onDrop={dropSled}
      />
      <Snowball
        key={`${itemIndex}/${snowballRange.unit}`}
        value={value}
        roundedValue={roundToUnit(value, askedRange.unit)}
        location={location}
        cloudCenter={cloudCenter}
        range={snowballRange}
        floorY={getFloorY(data, snowballRange, sceneHeight)}
      />
      <Burst
        center={{ x: sledPosition.x, y: sledPosition.y - 44 }}
        size={200}
        isActive={phase === 'right'}
        delayMs={FALL_DURATION_MS + ROLL_DURATION_MS}
      />
      <GuideHand
        controlId="snowball-hills/sled"
        from={{ x: sledPosition.x, y: sledPosition.y - 36 }}
        to={{ x: SCENE_WIDTH / 2, y: getElement(slots, -1).y - 50 }}
      />
      {move.valley && <GuideHand controlId="snowball-hills/roll" from={{ x: 290, y: sceneHeight - 52 }} />}
    </>
  );
}

const styles = StyleSheet.create({
  distanceBar: { borderRadius: radii.pill, backgroundColor: palette.right, opacity: 0.85 },
  wrongDistanceBar: { backgroundColor: palette.wrong },
});

export const view: GameView<RoundingData, RoundingMove> = { Scene, backdrop, playOutMs: 1500 };
