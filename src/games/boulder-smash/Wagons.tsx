import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tarp, wagon } from '../../assets/art/boulder-smash';
import { AnimatedView } from '../../components/AnimatedView';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { getFrameStyle } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Cargo, CARGO_SIZE } from './Cargo';
import { computeCargo, type CargoContents } from './cargoModel';
import { getWagonFrame, WAGON_SIZE } from './layout';
import { applyToWagon, getOperator, type BoulderData, type Split } from './model';

const CARGO_FRAME = { x: 4, y: -12, ...CARGO_SIZE };
const PLATE_FRAME = { x: 8, y: 44, width: 156, height: 28 };

interface WagonProps {
  wagonIndex: number;
  text: string;
  /** Null draws a tarp instead. */
  cargo: CargoContents | null;
  isFocused: boolean;
  isMisloaded?: boolean;
}

function Wagon({ wagonIndex, text, cargo, isFocused, isMisloaded }: WagonProps): ReactNode {
  const frame = getWagonFrame(wagonIndex, useSceneLayout().sceneHeight);
  return (
    <AnimatedView
      animation={isMisloaded ? 'wobble' : null}
      delayMs={400}
      style={[getFrameStyle(frame), styles.wagon, isFocused && styles.focused]}
    >
      <Box frame={CARGO_FRAME}>
        {cargo ? <Cargo {...cargo} /> : <Picture source={tarp} style={CARGO_SIZE} />}
      </Box>
      <Picture source={wagon} style={WAGON_SIZE} />
      <Box frame={PLATE_FRAME} label={`Wagon ${wagonIndex + 1}: ${text}`} style={styles.plate}>
        <SceneText size={text.length > 8 ? 18 : 22} color={palette.white}>
          {text}
        </SceneText>
        {isMisloaded && <Icon name="close-circle" color={palette.gold} size={20} />}
      </Box>
    </AnimatedView>
  );
}

function formatFirstPlate(data: BoulderData, split: Split | null): string {
  if (data.task === 'partners') {
    if (!split) return `Needs ${data.wagon}`;
    return split.doesFit ? String(data.wagon) : `${split.loaded} is not ${data.wagon}`;
  }
  if (!split) return String(data.wagon);
  return `${data.wagon} ${getOperator(data)} ${split.loaded} = ${applyToWagon(data, split.loaded)}`;
}

interface WagonsProps {
  data: BoulderData;
  /** The pieces, once they have rolled into the wagons. */
  split: Split | null;
  isCovered: boolean;
  focus?: string;
}

/** The first wagon takes the piece that the child aimed for, and the second takes the remainder. */
export function Wagons({ data, split, isCovered, focus }: WagonsProps): ReactNode {
  const { phase } = useSceneState();
  const given = data.task === 'partners' ? 0 : data.wagon;
  const { loaded, remainder } = split ?? { loaded: 0, remainder: 0 };
  const isSubtracting = data.task === 'subtract';
  // The remainder is often the answer, so a miss shows its crystals but not its value.
  const remainderText = split && phase !== 'wrong' ? `${getOperator(data)} ${remainder}` : 'The rest';
  return (
    <>
      <Wagon
        wagonIndex={0}
        text={formatFirstPlate(data, split)}
        cargo={isCovered ? null : computeCargo(given, isSubtracting ? -loaded : loaded)}
        isFocused={focus === 'first-wagon'}
        isMisloaded={split?.doesFit === false}
      />
      <Wagon
        wagonIndex={1}
        text={remainderText}
        cargo={isSubtracting ? computeCargo(remainder, -remainder) : computeCargo(0, remainder)}
        isFocused={focus === 'second-wagon'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wagon: { borderRadius: radii.medium, pointerEvents: 'none' },
  focused: { backgroundColor: palette.gold, boxShadow: `0 0 0 3px ${palette.gold}` },
  plate: { flexDirection: 'row', gap: 3 },
});
