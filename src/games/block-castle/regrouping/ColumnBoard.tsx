import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows } from '../../../styles/theme';
import { BLOCK_COLORS, PLACE_VALUES, type Place } from '../../kit/baseTen';
import { Box } from '../../kit/Box';
import { createCenteredFrame, MESSAGE_CLEARANCE, SCENE_WIDTH } from '../../kit/geometry';
import { useSceneState } from '../../kit/SceneContext';
import { SceneText } from '../../kit/SceneText';
import { useSceneLayout } from '../../kit/Stage';
import { Tween } from '../../kit/Tween';
import { VerdictBadge } from '../../kit/VerdictBadge';
import { getSiteCenter, getSiteTop } from '../layout';
import type { RegroupingData, RegroupingMove } from './model';
import { getColumnMarks, listColumnDigits } from './site';

const BOARD_WIDTH = 88;
const PADDING = 4;
const CONTENT_WIDTH = BOARD_WIDTH - 2 * PADDING;
const MARK_HEIGHT = 18;
const ANSWER_HEIGHT = 34;

interface ColumnBoardProps {
  data: RegroupingData;
  move: RegroupingMove;
  focusedPlace?: string;
}

/** The written method. It notes each trade as the child makes it, and holds the answer. */
export function ColumnBoard({ data, move, focusedPlace }: ColumnBoardProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { phase } = useSceneState();
  const { operands, operator, places } = data;
  const rowHeight = operands.length > 2 ? 21 : 26;
  const columnHeight = MARK_HEIGHT + operands.length * rowHeight;
  const height = columnHeight + ANSWER_HEIGHT + 2 * PADDING;
  const restingY = Math.max(MESSAGE_CLEARANCE + 2, getSiteTop(sceneHeight) - height - 4);
  const frame =
    phase === 'right'
      ? createCenteredFrame(getSiteCenter(sceneHeight), BOARD_WIDTH, height)
      : { x: SCENE_WIDTH - BOARD_WIDTH - 4, y: restingY, width: BOARD_WIDTH, height };
  const cellStyle = { width: CONTENT_WIDTH / (places.length + 1), lineHeight: rowHeight };
  const marks = getColumnMarks(data, move);

  const renderColumn = (place: Place): ReactNode => (
    <View key={place} style={[styles.column, place === focusedPlace && styles.focused]}>
      <SceneText size={14} style={[styles.mark, marks[place] !== undefined && styles.markPlate]}>
        {marks[place]}
      </SceneText>
      {listColumnDigits(data, place).map((digit, row) => (
        <SceneText key={row} size={rowHeight - 2} color={BLOCK_COLORS[place].edge} style={cellStyle}>
          {Math.max(...operands) >= PLACE_VALUES[place] && digit}
        </SceneText>
      ))}
      {operator === '−' && marks[place] !== undefined && <View style={styles.strike} />}
    </View>
  );

  return (
    <Tween frame={frame} scale={phase === 'right' ? 1.15 : 1} easing="overshoot" style={styles.board}>
      <Box
        frame={{ x: PADDING, y: PADDING - 1, width: CONTENT_WIDTH, height: columnHeight }}
        label={`In columns: ${operands.join(` ${operator} `)}`}
        style={styles.columns}
      >
        <SceneText size={rowHeight - 2} style={cellStyle}>
          {operator}
        </SceneText>
        {places.map(renderColumn)}
      </Box>
      <Box
        frame={{ x: PADDING, y: PADDING + columnHeight, width: CONTENT_WIDTH, height: ANSWER_HEIGHT }}
        label={`Your answer: ${move.digits || 'empty'}`}
        style={styles.answer}
      >
        {[...(move.digits || '?')].map((digit, index) => (
          <SceneText key={index} size={25} style={{ width: move.digits ? cellStyle.width : CONTENT_WIDTH }}>
            {digit}
          </SceneText>
        ))}
      </Box>
      {(phase === 'right' || phase === 'wrong') && (
        <VerdictBadge center={{ x: -9, y: height - 21 }} isRight={phase === 'right'} />
      )}
    </Tween>
  );
}

const styles = StyleSheet.create({
  board: {
    borderRadius: radii.small,
    backgroundColor: palette.cream,
    boxShadow: `0 0 0 2px #8A5426, ${shadows.raised}`,
  },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { alignSelf: 'stretch', borderRadius: 4 },
  focused: { backgroundColor: palette.white, boxShadow: `0 0 0 2px ${palette.gold}` },
  mark: { height: MARK_HEIGHT },
  // Without plates, the neighbouring marks 14 and 11 would read as 1411.
  markPlate: { marginHorizontal: 1, overflow: 'hidden', borderRadius: 5, backgroundColor: palette.gold },
  strike: {
    position: 'absolute',
    left: 1,
    right: 1,
    top: MARK_HEIGHT + 13,
    height: 2,
    backgroundColor: palette.ink,
    transform: [{ rotate: '-45deg' }],
  },
  answer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    borderTopWidth: 2,
    borderColor: palette.ink,
    backgroundColor: palette.white,
  },
});
