import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { backdrop, hoop } from '../../../assets/art/seesaw-circus';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { getElement } from '../../../engine/arrays';
import { palette, radii } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { createCenteredFrame, getFrameStyle } from '../../kit/geometry';
import { GuideHand } from '../../kit/GuideHand';
import { SceneText } from '../../kit/SceneText';
import { useSceneLayout } from '../../kit/Stage';
import type { GameView, SceneProps } from '../../types';
import { Acrobats } from '../Acrobats';
import { CommitBar } from '../CommitBar';
import { getPivot, getRackGuidePoint, type Side } from '../layout';
import { Ringmaster } from '../Ringmaster';
import { Seesaw, type Load } from '../Seesaw';
import { BallRack } from './BallRack';
import { getHoopCenter, HOOP_SIZE, listBlankCenters } from './blankLayout';
import {
  BLANK,
  fillTemplate,
  formatNumber,
  isSign,
  SIGN_NAMES,
  splitStatement,
  type CompareData,
  type CompareMove,
} from './model';
import { BlockPile, NumberDrum } from './NumberDrum';
import { SignGlyph } from './SignGlyph';

const UNIT_SIZES = { twoDigits: 6.8, threeDigits: 3.5 };
const HOOP_POLE_LENGTH = 20;

function removeLastBall({ ballIndices }: CompareMove): CompareMove {
  const lastIndex = ballIndices.findLastIndex((ballIndex) => ballIndex !== null);
  return { ballIndices: ballIndices.map((ballIndex, index) => (index === lastIndex ? null : ballIndex)) };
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
}: SceneProps<CompareData, CompareMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { data } = item;
  const statement = splitStatement(fillTemplate(data, move));
  const { sign } = statement;
  const isJudged = phase === 'right' || phase === 'wrong';
  const areBlocksShown = item.hasSupport || phase === 'wrong' || phase === 'solution';
  const unitSize =
    Math.max(statement.left.length, statement.right.length) > 2
      ? UNIT_SIZES.threeDigits
      : UNIT_SIZES.twoDigits;
  const hoopFrame = createCenteredFrame(getHoopCenter(sceneHeight), HOOP_SIZE);

  const createLoad = (side: Side): Load => {
    const numeral = statement[side];
    // Steps that compare places show both sides as numerals.
    const form = focus === undefined ? data[`${side}Form`] : 'numeral';
    return {
      weight: Number(numeral),
      label: formatNumber(numeral, form).replaceAll(BLANK, ' blank ').trim(),
      content: (
        <>
          {areBlocksShown && !numeral.includes(BLANK) && (
            <BlockPile value={Number(numeral)} unitSize={unitSize} />
          )}
          <NumberDrum key={itemIndex} side={side} numeral={numeral} form={form} focusedPlace={focus} />
        </>
      ),
    };
  };

  return (
    <>
      <Acrobats
        solvedCount={solvedCount}
        weightDifference={isJudged ? Number(statement.left) - Number(statement.right) : 0}
      />
      <Picture source={hoop} style={getFrameStyle({ ...hoopFrame, height: HOOP_SIZE + HOOP_POLE_LENGTH })} />
      <Box frame={hoopFrame} label={`In the hoop: ${isSign(sign) ? SIGN_NAMES[sign] : 'blank'}`}>
        {isSign(sign) ? (
          <SignGlyph sign={sign} size={46} />
        ) : (
          <SceneText size={36} color={palette.accentEdge}>
            {BLANK}
          </SceneText>
        )}
      </Box>
      <Seesaw left={createLoad('left')} right={createLoad('right')} isPinned={!isJudged && focus !== 'pin'} />
      {isSign(sign) && (
        <Box frame={{ x: 6, y: sceneHeight - 196, width: 132, height: 28 }} style={styles.caption}>
          {isJudged && (
            <Icon
              name={phase === 'right' ? 'checkmark-circle' : 'close-circle'}
              color={phase === 'right' ? palette.rightEdge : palette.wrong}
              size={22}
            />
          )}
          <SceneText font="heading" size={16}>
            {SIGN_NAMES[sign]}
          </SceneText>
        </Box>
      )}
      <Ringmaster perchHeight={getPivot(sceneHeight).y - hoopFrame.y - 4} />
      <CommitBar
        hasPin
        canUndo={move.ballIndices.some((ballIndex) => ballIndex !== null)}
        onUndo={() => onChange(removeLastBall(move))}
        onCommit={() => onCommit(move)}
      />
      <BallRack data={data} move={move} onChange={onChange} />
      <GuideHand
        controlId="seesaw-circus/ball"
        from={getRackGuidePoint(data.balls.length, sceneHeight)}
        to={getElement(listBlankCenters(data.template, sceneHeight), 0)}
      />
      {!move.ballIndices.includes(null) && (
        <GuideHand controlId="seesaw-circus/pin" from={{ x: 304, y: sceneHeight - 52 }} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: 3, borderRadius: radii.pill, backgroundColor: palette.white },
});

export const view: GameView<CompareData, CompareMove> = { Scene, backdrop, playOutMs: 1500 };
