import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cart, engine, tarp } from '../../assets/art/boulder-smash';
import { AnimatedView } from '../../components/AnimatedView';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { getFrameStyle, SCENE_WIDTH, type Frame } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useDelayedFlag } from '../kit/useDelayedFlag';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import { Cargo } from './Cargo';
import { computeCargo, type CargoContents } from './cargoModel';
import { CART_SIZE, ENGINE_SIZE, getCartFrame, ROLL_MS } from './layout';
import { applyToCart, getOperator, type BoulderData, type Split } from './model';

const CART_PLATE_FRAME = { x: 38, y: 91, width: 64, height: 30 };
const ENGINE_PLATE_FRAME = { x: 3, y: 66, width: 68, height: 34 };
const DEPARTURE_DELAY_MS = 1100;
const DRIVE_MS = 400;
export const TRAIN_GONE_MS = DEPARTURE_DELAY_MS + DRIVE_MS;
/** A lesson, unlike a round, stays on its right answer, so the train brings the number sentence back. */
const RETURN_DELAY_MS = TRAIN_GONE_MS + 800;
/** Far enough to leave a tablet's screen. */
const OFFSCREEN_DISTANCE = 460;

interface PlateProps {
  text: string;
  /** The plate that shows what the child keys in. */
  isAnswer?: boolean;
}

function Plate({ name, frame, text, isAnswer }: PlateProps & { name: string; frame: Frame }): ReactNode {
  if (text === '') return null;
  return (
    <Box frame={frame} label={`${name}: ${text}`} style={[styles.plate, isAnswer && styles.answerPlate]}>
      <SceneText size={23} color={isAnswer ? palette.ink : palette.white}>
        {text}
      </SceneText>
    </Box>
  );
}

interface CartProps extends PlateProps {
  cartIndex: number;
  /** Null draws a tarp instead. */
  givenCargo: CargoContents | null;
  /** The contents after a piece has rolled in. */
  loadedCargo: CargoContents | null;
  isFocused: boolean;
  isMisloaded?: boolean;
}

function Cart({
  cartIndex,
  givenCargo,
  loadedCargo,
  isFocused,
  isMisloaded,
  ...plate
}: CartProps): ReactNode {
  const frame = getCartFrame(cartIndex, useSceneLayout().sceneHeight);
  return (
    <AnimatedView
      animation={loadedCargo ? 'wobble' : null}
      delayMs={ROLL_MS}
      style={[getFrameStyle(frame), isFocused && styles.focused]}
    >
      <Picture source={cart} style={CART_SIZE} />
      <Box frame={{ x: 0, y: 0, ...CART_SIZE }}>
        {givenCargo ? <Cargo {...givenCargo} /> : <Picture source={tarp} style={CART_SIZE} />}
      </Box>
      {loadedCargo && (
        <AnimatedView animation="fadeIn" delayMs={ROLL_MS - 150} style={StyleSheet.absoluteFill}>
          <Cargo {...loadedCargo} />
        </AnimatedView>
      )}
      <Plate name={`Cart ${cartIndex + 1}`} frame={CART_PLATE_FRAME} {...plate} />
      {isMisloaded && (
        <Box frame={{ x: 96, y: 92, width: 28, height: 28 }} style={styles.missBadge}>
          <Icon name="close" color={palette.white} size={22} />
        </Box>
      )}
    </AnimatedView>
  );
}

interface TrainProps {
  data: BoulderData;
  digits: string;
  /** The pieces, once they have rolled into the carts. */
  split: Split | null;
  isCovered: boolean;
  focus?: string;
}

/**
 * The first cart takes the piece that the child aimed for, the second takes the remainder, and the engine
 * carries the result. Once loaded, their plates read as one number sentence.
 */
export function Train({ data, digits, split, isCovered, focus }: TrainProps): ReactNode {
  const { phase } = useSceneState();
  const { sceneHeight } = useSceneLayout();
  const hasDeparted = useDelayedFlag(phase === 'right', DEPARTURE_DELAY_MS);
  const hasReturned = useDelayedFlag(phase === 'right', RETURN_DELAY_MS);
  const isDeparting = hasDeparted && !hasReturned;
  useDelayedSoundEffect(split ? 'clink' : null, ROLL_MS);
  useDelayedSoundEffect(isDeparting ? 'whistle' : null, 0);

  const isPartners = data.task === 'partners';
  const isSubtracting = data.task === 'subtract';
  const isResultAsked = data.unknown === 'result';
  const given = isPartners ? 0 : data.cart;
  const change = (isSubtracting ? -1 : 1) * (split?.loaded ?? 0);
  const answerText = digits || '?';
  const total = isPartners ? data.boulder : applyToCart(data, data.boulder);

  const formatSecondPlate = (): string => {
    if (!split) return isResultAsked ? '' : answerText;
    return `${getOperator(data)} ${isResultAsked ? split.remainder : answerText}`;
  };
  const formatEnginePlate = (): string => {
    if (isResultAsked) return split ? `= ${answerText}` : answerText;
    return phase === 'right' ? `= ${total}` : '';
  };

  return (
    <Tween
      frame={{ x: isDeparting ? OFFSCREEN_DISTANCE : 0, y: 0, width: SCENE_WIDTH, height: sceneHeight }}
      from={{ x: -OFFSCREEN_DISTANCE }}
      durationMs={DRIVE_MS}
    >
      <Cart
        cartIndex={0}
        text={String(split ? given + change : data.cart)}
        // Subtracting may open a ten, whose rod must not show through the loaded cargo.
        givenCargo={isCovered ? null : computeCargo(split && isSubtracting ? 0 : given, 0)}
        loadedCargo={split && computeCargo(given, change)}
        isFocused={focus === 'first-cart'}
        isMisloaded={split?.doesFit === false}
      />
      <Cart
        cartIndex={1}
        text={formatSecondPlate()}
        isAnswer={!isResultAsked}
        givenCargo={computeCargo(0, 0)}
        loadedCargo={
          split &&
          (isSubtracting ? computeCargo(split.remainder, -split.remainder) : computeCargo(0, split.remainder))
        }
        isFocused={focus === 'second-cart'}
      />
      <Box frame={{ ...getCartFrame(2, sceneHeight), ...ENGINE_SIZE }}>
        <Picture source={engine} style={ENGINE_SIZE} />
        <Plate name="Engine" frame={ENGINE_PLATE_FRAME} text={formatEnginePlate()} isAnswer={isResultAsked} />
      </Box>
    </Tween>
  );
}

const styles = StyleSheet.create({
  focused: { borderRadius: radii.medium, backgroundColor: palette.gold },
  plate: { borderRadius: radii.small, backgroundColor: '#26304A' },
  answerPlate: { borderWidth: 2, borderColor: '#26304A', backgroundColor: palette.gold },
  missBadge: { borderRadius: radii.pill, backgroundColor: palette.danger },
});
