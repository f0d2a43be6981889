import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { elephant, feather } from '../../../assets/art/seesaw-circus';
import { Picture } from '../../../components/Picture';
import { getElement } from '../../../engine/arrays';
import { palette, radii } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { containsPoint, getCenter, SCENE_WIDTH, type Frame, type Point } from '../../kit/geometry';
import { GlidingDraggable } from '../../kit/GlidingDraggable';
import { GuideHand } from '../../kit/GuideHand';
import { SceneButton } from '../../kit/SceneButton';
import { SceneText } from '../../kit/SceneText';
import { useSceneLayout } from '../../kit/Stage';
import { useSoundEffect } from '../../kit/useSoundEffect';
import { isOverSeesaw, SIDES, type Side } from '../layout';
import { PROP_NAMES, type OrderData, type WeightMove } from './model';
import { PROP_SOURCES } from './Pieces';

const SLOT_SIZE = 76;
const SLOT_PITCH = 126;
const PROP_SCALE = 0.76;
const STEPS = [{ name: 'Light', icon: feather }, { name: 'Middle' }, { name: 'Heavy', icon: elephant }];

interface PodiumProps {
  data: OrderData;
  move: WeightMove;
  onChange(move: WeightMove): void;
  onCommit(move: WeightMove): void;
}

/** Three props in a row. Tap one or drag it to a seat to weigh it; use the arrows or drag it sideways to reorder. */
export function Podium({ data, move, onChange, onCommit }: PodiumProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const [nextSide, setNextSide] = useState<Side>('left');
  const { podium, seats } = move;
  const getSlotFrame = (slot: number): Frame => ({
    x: 16 + slot * SLOT_PITCH,
    y: sceneHeight - 176,
    width: SLOT_SIZE,
    height: SLOT_SIZE,
  });

  const seatProp = (propIndex: number, side: Side): void => {
    const otherSide = side === 'left' ? 'right' : 'left';
    playEffect('thud');
    setNextSide(otherSide);
    onChange({
      ...move,
      seats: {
        ...seats,
        [side]: propIndex,
        [otherSide]: seats[otherSide] === propIndex ? seats[side] : seats[otherSide],
      },
    });
  };
  // A prop that is already seated stays, so the last two props tapped are always the two being weighed.
  const tapProp = (propIndex: number): void =>
    seatProp(propIndex, SIDES.find((side) => seats[side] === propIndex) ?? nextSide);
  const swapSlots = (first: number, second: number): void => {
    const swapped = [...podium];
    swapped[first] = getElement(podium, second);
    swapped[second] = getElement(podium, first);
    playEffect('whoosh');
    onChange({ ...move, podium: swapped });
  };
  const dropProp = (propIndex: number, point: Point): void => {
    if (isOverSeesaw(point, sceneHeight)) {
      seatProp(propIndex, point.x < SCENE_WIDTH / 2 ? 'left' : 'right');
      return;
    }
    const slot = podium.findIndex((_, index) =>
      containsPoint(getSlotFrame(index), point, (SLOT_PITCH - SLOT_SIZE) / 2),
    );
    if (slot >= 0) swapSlots(podium.indexOf(propIndex), slot);
  };

  return (
    <>
      {STEPS.map(({ name, icon }, slot) => (
        <Box
          key={name}
          frame={{ x: getSlotFrame(slot).x - 10, y: sceneHeight - 106, width: SLOT_SIZE + 20, height: 31 }}
          label={`${name} spot: ${PROP_NAMES[getElement(data.props, getElement(podium, slot)).id]}`}
          style={styles.step}
        >
          {icon !== undefined && <Picture source={icon} size={25} />}
          <SceneText font="heading" size={16}>
            {name}
          </SceneText>
        </Box>
      ))}
      {['Swap the first two', 'Swap the last two'].map((label, slot) => (
        <SceneButton
          key={label}
          label={label}
          icon="swap-horizontal"
          variant="primary"
          isLabelHidden
          soundEffect={null}
          frame={{ x: getSlotFrame(slot).x + SLOT_SIZE + 1, y: sceneHeight - 158, width: 48, height: 48 }}
          onPress={() => swapSlots(slot, slot + 1)}
        />
      ))}
      <SceneButton
        label="Ta-da!"
        icon="star"
        soundEffect="whistle"
        frame={{ x: 80, y: sceneHeight - 70, width: 200, height: 64 }}
        onPress={() => onCommit(move)}
      />
      {data.props.map(({ id, size }, propIndex) => (
        <GlidingDraggable
          key={id}
          label={`Weigh the ${PROP_NAMES[id]}`}
          frame={getSlotFrame(podium.indexOf(propIndex))}
          style={styles.prop}
          onTap={() => tapProp(propIndex)}
          onDrop={(point) => dropProp(propIndex, point)}
        >
          <Picture source={PROP_SOURCES[id]} size={size * PROP_SCALE} />
        </GlidingDraggable>
      ))}
      <GuideHand controlId="seesaw-circus/weigh-first" from={getCenter(getSlotFrame(0))} />
      {seats.left !== null && (
        <GuideHand
          controlId="seesaw-circus/weigh-second"
          from={getCenter(getSlotFrame(podium.findIndex((propIndex) => propIndex !== seats.left)))}
        />
      )}
      {seats.left !== null && seats.right !== null && (
        <GuideHand controlId="seesaw-circus/swap" from={getCenter(getSlotFrame(0.5))} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    gap: 3,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: palette.goldEdge,
    backgroundColor: palette.cream,
  },
  prop: { justifyContent: 'flex-end' },
});
