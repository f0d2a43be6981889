import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { board, cutter, pepperoniBowl } from '../../assets/art/pizza-party';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { DragArea } from '../kit/DragArea';
import {
  clampValue,
  createCenteredFrame,
  getCenter,
  getFrameStyle,
  type Frame,
  type Point,
} from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { ScenePet } from '../kit/ScenePet';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { SceneProps } from '../types';
import { BoardSlices, SERVE_DELAY_MS, ShareNames } from './BoardSlices';
import { Cutter } from './Cutter';
import { Guest } from './Guest';
import { convertToPizzaPoint, getCuttingFrame, getRowCenterX, getTableTop } from './layout';
import {
  describeCutDirections,
  describePizza,
  EMPTY_MOVE,
  getPluralShareName,
  type CutData,
  type FractionsData,
  type FractionsMove,
} from './model';
import { isInsideSlice, listSlices } from './pizza';
import { PizzaPicture } from './PizzaPicture';
import { listAnchors } from './snapping';

const TOOLS = [
  { name: 'Cutter', source: cutter },
  { name: 'Pepperoni', source: pepperoniBowl },
] as const;
/** Shifts the guests to leave room for the pet. */
const GUEST_OFFSET_X = 32;

type Props = SceneProps<FractionsData, FractionsMove> & { data: CutData };

export function CuttingBoard({ data, item, itemIndex, move, phase, focus, onChange }: Props): ReactNode {
  const { shape, numerator, denominator, exampleCuts } = data;
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const [toolName, setToolName] = useState<(typeof TOOLS)[number]['name']>('Cutter');
  // The second try starts from an uncut pizza.
  if (phase === 'wrong' && toolName !== 'Cutter') setToolName('Cutter');
  useDelayedSoundEffect(phase === 'right' ? 'whoosh' : null, SERVE_DELAY_MS);

  const pizza = { shape, cuts: move.cuts, toppedIndices: move.toppedIndices };
  const slices = listSlices(pizza);
  const frame = getCuttingFrame(sceneHeight);
  const center = getCenter(frame);
  const tableTop = getTableTop(sceneHeight);
  const guestPoints = createRange(denominator).map((index) => ({
    x: getRowCenterX(index, denominator, 72) + GUEST_OFFSET_X,
    y: tableTop + 24,
  }));
  const label = `A ${shape} pizza: ${describePizza(pizza)}`;
  const isInspected = phase === 'wrong' || focus === 'shares';
  const getButtonFrame = (index: number): Frame => ({
    x: 6 + index * 66,
    y: sceneHeight - 72,
    width: 62,
    height: 64,
  });

  const toggleTopping = (point: Point): void => {
    const sliceIndex = slices.findIndex((slice) => isInsideSlice(slice, convertToPizzaPoint(frame, point)));
    if (sliceIndex < 0) return;
    const isTopped = move.toppedIndices.includes(sliceIndex);
    playEffect(isTopped ? 'undo' : 'pop');
    onChange({
      ...move,
      toppedIndices: isTopped
        ? move.toppedIndices.filter((index) => index !== sliceIndex)
        : [...move.toppedIndices, sliceIndex],
    });
  };
  const stepToppedCount = (direction: number): void =>
    onChange({
      ...move,
      toppedIndices: createRange(clampValue(move.toppedIndices.length + direction, 0, slices.length)),
    });

  return (
    <>
      <Box frame={{ x: 2, y: tableTop - 76, width: 68, height: 82 }}>
        <ScenePet width={68} />
      </Box>
      {guestPoints.map(({ x }, index) => (
        <Guest key={index} portraitIndex={itemIndex + index} centerX={x} />
      ))}
      <Picture source={board} style={getFrameStyle(createCenteredFrame(center, 340, 250))} />
      {phase === 'right' && (
        <Box frame={createCenteredFrame({ x: center.x, y: center.y + 40 }, 220)}>
          <SceneText
            size={26}
            color={palette.white}
          >{`${denominator} ${getPluralShareName(denominator)}\nmake 1 whole!`}</SceneText>
        </Box>
      )}
      <BoardSlices
        pizza={pizza}
        center={center}
        guestPoints={guestPoints}
        isInspected={isInspected}
        hasSupport={item.hasSupport}
      />
      {phase === 'right' && <ShareNames guestPoints={guestPoints} />}
      {exampleCuts && phase !== 'right' && (
        <Box
          frame={{ x: 1, y: center.y - 44, width: 61, height: 88 }}
          label={`Card: ${describePizza({ shape, cuts: exampleCuts, toppedIndices: [] })}, ${describeCutDirections(exampleCuts)}`}
          style={styles.card}
        >
          <PizzaPicture
            shape={shape}
            slices={listSlices({ shape, cuts: exampleCuts })}
            toppedSlices={[]}
            radius={26}
          />
          <SceneText size={14}>{getPluralShareName(denominator)}</SceneText>
        </Box>
      )}
      {toolName === 'Cutter' ? (
        <Cutter
          label={label}
          frame={frame}
          pizza={pizza}
          anchors={listAnchors(shape, denominator)}
          areAnchorsShown={phase !== 'right' && !isInspected}
          onChange={(cuts) => onChange({ ...EMPTY_MOVE, cuts })}
        />
      ) : (
        <DragArea label={label} frame={frame} onPress={toggleTopping} onAdjust={stepToppedCount} />
      )}
      <SceneButton
        label="New pizza"
        icon="refresh"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        frame={getButtonFrame(0)}
        onPress={() => {
          setToolName('Cutter');
          onChange(EMPTY_MOVE);
        }}
      />
      {numerator > 0 &&
        TOOLS.map(({ name, source }, index) => (
          <SceneButton
            key={name}
            label={name === toolName ? `${name}, in hand` : name}
            variant="neutral"
            isLabelHidden
            frame={getButtonFrame(index + 1)}
            style={name === toolName && styles.activeTool}
            onPress={() => setToolName(name)}
          >
            <Picture source={source} size={name === toolName ? 52 : 42} />
          </SceneButton>
        ))}
      {numerator > 0 && slices.length >= denominator && (
        <GuideHand
          controlId="pizza-party/top"
          from={toolName === 'Cutter' ? getCenter(getButtonFrame(2)) : { x: center.x + 40, y: center.y - 20 }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.small, backgroundColor: palette.white, boxShadow: shadows.raised },
  activeTool: { borderWidth: 4, borderColor: palette.cyanEdge, backgroundColor: palette.cream },
});
