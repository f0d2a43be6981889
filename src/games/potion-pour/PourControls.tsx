import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getButtonColors } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { getElement } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { lightTheme, palette, radii, touchSizes } from '../../styles/theme';
import { DragArea } from '../kit/DragArea';
import { getCenter, MESSAGE_CLEARANCE, type Frame } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import type { CapacityData, CapacityMove } from './model';
import type { Pouring } from './usePouring';

/** From the bottom of the scene to the row of controls above the commit button. */
const ROW_OFFSET = 139;

interface PourAreaProps {
  label: string;
  frame: Frame;
  vesselIndex: number;
  direction: 1 | -1;
  pouring: Pouring;
  children?: ReactNode;
}

function PourArea({
  vesselIndex,
  direction,
  pouring: { startPour, stopPour },
  ...props
}: PourAreaProps): ReactNode {
  const pourSingleStep = (adjustment: 1 | -1): void => {
    startPour({ vesselIndex, direction: adjustment });
    stopPour();
  };
  return (
    <DragArea
      onPress={() => startPour({ vesselIndex, direction })}
      onRelease={stopPour}
      onCancel={stopPour}
      onAdjust={pourSingleStep}
      {...props}
    />
  );
}

function PourButton(props: PourAreaProps): ReactNode {
  const { label, direction, pouring } = props;
  const { color, ...surface } = getButtonColors(direction === 1 ? 'primary' : 'neutral', lightTheme);
  return (
    <PourArea {...props}>
      <View style={[styles.button, surface, pouring.activePour?.direction === direction && styles.pressed]}>
        <Icon name={direction === 1 ? 'water' : 'arrow-undo'} color={color} size={26} />
        <SceneText font="heading" size={direction === 1 ? 24 : 18} color={color}>
          {label}
        </SceneText>
      </View>
    </PourArea>
  );
}

/** Hold to keep pouring, or tap for one mark. */
export function JugControls({
  vesselIndex,
  pouring,
}: Pick<PourAreaProps, 'vesselIndex' | 'pouring'>): ReactNode {
  const row = { y: useSceneLayout().sceneHeight - ROW_OFFSET, height: touchSizes.main };
  const pourFrame = { x: 14, width: 190, ...row };
  return (
    <>
      <PourButton
        label="Pour in"
        frame={pourFrame}
        vesselIndex={vesselIndex}
        direction={1}
        pouring={pouring}
      />
      <PourButton
        label="Pour out"
        frame={{ x: 212, width: 134, ...row }}
        vesselIndex={vesselIndex}
        direction={-1}
        pouring={pouring}
      />
      <GuideHand controlId="potion-pour/pour" from={getCenter(pourFrame)} />
    </>
  );
}

interface JarControlsProps {
  data: CapacityData;
  move: CapacityMove;
  frames: Frame[];
  pouring: Pouring;
  onPick(vesselIndex: number): void;
}

/** Touching a jar pours cups into it. When jars are compared, a tag under each shows its count and picks it. */
export function JarControls({
  data: { task, vessels },
  move,
  frames,
  pouring,
  onPick,
}: JarControlsProps): ReactNode {
  const rowY = useSceneLayout().sceneHeight - ROW_OFFSET;
  const unfilledIndex = vessels.findIndex(({ capacity }, index) => move.amounts[index] !== capacity);
  return (
    <>
      {frames.map((frame, index) => {
        const amount = getElement(move.amounts, index);
        const isFull = amount === getElement(vessels, index).capacity;
        const isPicked = index === move.pickedIndex;
        return (
          <Fragment key={index}>
            <PourArea
              label={`Pour into jar ${index + 1}, ${isFull ? 'full' : 'not full'}`}
              frame={{
                x: frame.x - 10,
                y: MESSAGE_CLEARANCE,
                width: frame.width + 20,
                height: frame.y + frame.height + 8 - MESSAGE_CLEARANCE,
              }}
              vesselIndex={index}
              direction={1}
              pouring={pouring}
            />
            {task === 'choose' && (
              <TapTarget
                label={`${isPicked ? 'Picked' : 'Pick'} jar ${index + 1}, with ${formatCount(amount, 'cup')}`}
                frame={{ x: getCenter(frame).x - 29, y: rowY, width: 58, height: 62 }}
                soundEffect="sparkle"
                style={[styles.tag, isPicked && styles.pickedTag]}
                onPress={() => onPick(index)}
              >
                <SceneText size={15}>{formatCount(amount, 'cup')}</SceneText>
                <Icon name={isPicked ? 'star' : 'star-outline'} color={palette.ink} size={26} />
              </TapTarget>
            )}
          </Fragment>
        );
      })}
      {unfilledIndex >= 0 && (
        <GuideHand controlId="potion-pour/jar" from={getCenter(getElement(frames, unfilledIndex))} />
      )}
      {unfilledIndex < 0 && task === 'choose' && (
        <GuideHand
          controlId="potion-pour/pick"
          from={{ x: 30, y: rowY + 40 }}
          to={{ x: 230, y: rowY + 40 }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: radii.large,
    borderWidth: 2,
    borderBottomWidth: 6,
  },
  pressed: { transform: [{ scaleX: 0.98 }, { scaleY: 0.93 }] },
  tag: {
    borderRadius: radii.medium,
    borderWidth: 2,
    borderBottomWidth: 5,
    borderColor: palette.goldEdge,
    backgroundColor: palette.cream,
  },
  pickedTag: { borderColor: palette.white, backgroundColor: palette.gold },
});
