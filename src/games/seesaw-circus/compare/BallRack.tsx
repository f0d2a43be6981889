import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ball } from '../../../assets/art/seesaw-circus';
import { Picture } from '../../../components/Picture';
import { radii } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { createCenteredFrame, type Point } from '../../kit/geometry';
import { GlidingDraggable } from '../../kit/GlidingDraggable';
import { SceneText } from '../../kit/SceneText';
import { useSceneLayout } from '../../kit/Stage';
import { useSoundEffect } from '../../kit/useSoundEffect';
import { getRackFrame, isOverSeesaw } from '../layout';
import { listBlankCenters } from './blankLayout';
import { isSign, SIGN_NAMES, type CompareData, type CompareMove } from './model';
import { SignGlyph } from './SignGlyph';

const PLACED_POSE = { rotation: 360, scale: 0.6, opacity: 0 };

interface BallRackProps {
  data: CompareData;
  move: CompareMove;
  onChange(move: CompareMove): void;
}

/** Juggling balls. A placed ball spins to its blank and fades into it. */
export function BallRack({ data, move: { ballIndices }, onChange }: BallRackProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const blankCenters = listBlankCenters(data.template, sceneHeight);
  const nextBlankIndex = ballIndices.includes(null) ? ballIndices.indexOf(null) : ballIndices.length - 1;

  const placeBall = (ballIndex: number, blankIndex: number): void => {
    playEffect('pop');
    onChange({
      ballIndices: ballIndices.map((current, index) => (index === blankIndex ? ballIndex : current)),
    });
  };
  const dropBall = (ballIndex: number, point: Point): void => {
    const distances = blankCenters.map(({ x }) => Math.abs(x - point.x));
    if (isOverSeesaw(point, sceneHeight)) placeBall(ballIndex, distances.indexOf(Math.min(...distances)));
  };

  return data.balls.map((text, ballIndex) => {
    const rackFrame = getRackFrame(ballIndex, data.balls.length, sceneHeight);
    const blankCenter = blankCenters[ballIndices.indexOf(ballIndex)];
    return (
      <Fragment key={ballIndex}>
        <Box
          frame={{ x: rackFrame.x + 10, y: rackFrame.y + 66, width: 56, height: 14 }}
          style={styles.shadow}
        />
        <GlidingDraggable
          label={`Ball: ${isSign(text) ? SIGN_NAMES[text] : text}`}
          frame={blankCenter ? createCenteredFrame(blankCenter, rackFrame.width) : rackFrame}
          pose={blankCenter && PLACED_POSE}
          disabled={blankCenter !== undefined}
          onTap={() => placeBall(ballIndex, nextBlankIndex)}
          onDrop={(point) => dropBall(ballIndex, point)}
        >
          <Picture source={ball} size={rackFrame.width} />
          <Box frame={{ ...rackFrame, x: 0, y: 0 }}>
            {isSign(text) ? (
              <SignGlyph sign={text} size={40} />
            ) : (
              <SceneText size={44 - 6 * text.length}>{text}</SceneText>
            )}
          </Box>
        </GlidingDraggable>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.pill, backgroundColor: 'rgba(70, 20, 20, 0.25)' },
});
