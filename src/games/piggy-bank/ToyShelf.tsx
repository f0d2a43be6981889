import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  ball,
  car,
  dinosaur,
  drum,
  kite,
  robot,
  rocket,
  sailboat,
  teddyBear,
  thoughtBubble,
  yoYo,
} from '../../assets/art/piggy-bank';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getFrameStyle, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { getGoalCenter, getSignFrame } from './layout';

const TOYS = [teddyBear, car, kite, ball, drum, yoYo, sailboat, dinosaur, robot, rocket];
const TOY_SIZE = 60;
const SHELF = { x: 10, width: 340, height: 10 };
const MIN_HEIGHT_FOR_TWO_SHELVES = 160;

interface ToyProps extends Point {
  source: number;
  scale: number;
  isFaint: boolean;
}

function Toy({ x, y, source, scale, isFaint }: ToyProps): ReactNode {
  return (
    <Tween
      frame={createCenteredFrame({ x, y }, TOY_SIZE)}
      scale={scale}
      opacity={isFaint ? 0.25 : 1}
      durationMs={650}
    >
      <Picture source={source} size={TOY_SIZE} />
    </Tween>
  );
}

/** The round's trace. The pet dreams of the next toy, which flies to its place on the shelf once it is paid for. */
export function ToyShelf({ solvedCount }: { solvedCount: number }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const goalIndex = useSceneState().phase === 'right' ? null : solvedCount;
  const goalCenter = getGoalCenter(sceneHeight);
  const wallHeight = getSignFrame(sceneHeight).y - 22;
  const shelfCount = wallHeight >= MIN_HEIGHT_FOR_TWO_SHELVES ? 2 : 1;
  const toysPerShelf = TOYS.length / shelfCount;
  const toySpacing = SHELF.width / toysPerShelf;
  const shelvedSize = Math.min(TOY_SIZE, toySpacing);
  const getShelfTop = (shelfIndex: number): number => (wallHeight * (shelfIndex + 1)) / shelfCount - 6;
  const getShelvedCenter = (index: number): Point => ({
    x: SHELF.x + ((index % toysPerShelf) + 0.5) * toySpacing,
    y: getShelfTop(Math.floor(index / toysPerShelf)) - shelvedSize / 2 + 2,
  });
  return (
    <>
      {createRange(shelfCount).map((shelfIndex) => (
        <Box key={shelfIndex} frame={{ ...SHELF, y: getShelfTop(shelfIndex) }} style={styles.shelf} />
      ))}
      <Picture
        source={thoughtBubble}
        style={getFrameStyle({ x: goalCenter.x - 48, y: goalCenter.y - 42, width: 96, height: 124 })}
      />
      {TOYS.map((source, index) => {
        const isGoal = index === goalIndex;
        return (
          <Toy
            key={index}
            {...(isGoal ? goalCenter : getShelvedCenter(index))}
            source={source}
            scale={isGoal ? 1 : shelvedSize / TOY_SIZE}
            isFaint={!isGoal && index >= solvedCount}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  shelf: {
    borderRadius: radii.small,
    borderBottomWidth: 3,
    borderColor: '#A8672F',
    backgroundColor: '#E3A868',
    boxShadow: shadows.soft,
  },
});
