import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { AnimationName } from '../../components/animations';
import { Icon } from '../../components/Icon';
import { createRange, getElement } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { useSceneState } from '../kit/SceneContext';
import type { Phase } from '../types';
import { BarColumn } from './BarColumn';
import { getColumnFrame, getValueY, type GraphLayout } from './layout';
import { isBarGiven, isColumnWrong, type GraphData, type GraphMove, type Species } from './model';
import { StackColumn } from './StackColumn';

const REACTIONS: Partial<Record<Phase, AnimationName>> = { right: 'jump', wrong: 'wobble' };

function listEntries(
  { task, columns, critters }: GraphData,
  columnIndex: number,
  critterIndices: number[],
): Species[] {
  const { species, count } = getElement(columns, columnIndex);
  if (task === 'read') return createRange(count).map(() => species);
  return critterIndices.map((index) => getElement(columns, getElement(critters, index).columnIndex).species);
}

interface GraphColumnsProps {
  data: GraphData;
  move: GraphMove;
  layout: GraphLayout;
  focus?: string;
  hasSupport: boolean;
  onPull(columnIndex: number, height: number): void;
  onPress(columnIndex: number): void;
}

interface GraphColumnProps extends Omit<GraphColumnsProps, 'move' | 'focus'> {
  columnIndex: number;
  barHeight: number;
  critterIndices: number[];
  reaction: AnimationName | null;
  isValueShown: boolean;
  isOpen: boolean;
  isFocused: boolean;
  isWrong: boolean;
}

function GraphColumn({
  data,
  layout,
  hasSupport,
  columnIndex,
  barHeight,
  critterIndices,
  reaction,
  isValueShown,
  isOpen,
  isFocused,
  isWrong,
  onPull,
  onPress,
}: GraphColumnProps): ReactNode {
  const column = getElement(data.columns, columnIndex);
  const frame = getColumnFrame(layout, columnIndex);
  const isBar = data.graphType === 'bar';
  const pullBar = isBarGiven(data, columnIndex) ? undefined : (height: number) => onPull(columnIndex, height);
  const pressColumn = data.task === 'sort' ? () => onPress(columnIndex) : undefined;
  return (
    <>
      {isBar ? (
        <BarColumn
          species={column.species}
          columnIndex={columnIndex}
          value={barHeight}
          layout={layout}
          isValueShown={isValueShown}
          reaction={reaction}
          onPull={pullBar}
        />
      ) : (
        <StackColumn
          column={column}
          columnIndex={columnIndex}
          entries={listEntries(data, columnIndex, critterIndices)}
          layout={layout}
          reaction={reaction}
          isOpen={isOpen}
          onPress={pressColumn}
        />
      )}
      {isBar && barHeight > 0 && (isFocused || hasSupport) && (
        <Box
          frame={{
            x: layout.plot.x - 3,
            y: getValueY(layout, barHeight) - 1,
            width: frame.x + frame.width - layout.plot.x - 5,
            height: 2,
          }}
          style={styles.guideLine}
        />
      )}
      {(isFocused || isWrong) && (
        <Box
          frame={{ ...frame, y: frame.y - 4, height: frame.height + layout.footerHeight + 2 }}
          style={[styles.outline, isWrong && styles.wrongOutline]}
        >
          {isWrong && (
            <Box frame={{ x: frame.width - 22, y: -12, width: 24, height: 24 }} style={styles.badge}>
              <Icon name="close" color={palette.white} size={20} />
            </Box>
          )}
        </Box>
      )}
    </>
  );
}

export function GraphColumns({
  data,
  move,
  layout,
  focus,
  hasSupport,
  onPull,
  onPress,
}: GraphColumnsProps): ReactNode {
  const { phase } = useSceneState();
  const handlePull = useLatestCallback(onPull);
  const handlePress = useLatestCallback(onPress);
  const isReviewing = phase === 'wrong' || phase === 'solution';
  return data.columns.map((_, index) => {
    const isInvolved = data.task !== 'read' || data.segments.some(({ columnIndex }) => columnIndex === index);
    return (
      <GraphColumn
        key={index}
        data={data}
        layout={layout}
        hasSupport={hasSupport}
        columnIndex={index}
        barHeight={getElement(move.barHeights, index)}
        critterIndices={getElement(move.caughtCritters, index)}
        reaction={isInvolved ? (REACTIONS[phase] ?? null) : null}
        isValueShown={phase === 'right' || (isReviewing && !isBarGiven(data, index))}
        isOpen={move.heldCritterIndex !== null}
        isFocused={focus === `column-${index}`}
        isWrong={phase === 'wrong' && isColumnWrong(data, move, index)}
        onPull={handlePull}
        onPress={handlePress}
      />
    );
  });
}

const styles = StyleSheet.create({
  guideLine: { backgroundColor: palette.cyanEdge },
  outline: { borderRadius: radii.small, borderWidth: 3, borderColor: palette.accent },
  wrongOutline: { borderColor: palette.wrong },
  badge: { borderRadius: radii.pill, backgroundColor: palette.danger },
});
