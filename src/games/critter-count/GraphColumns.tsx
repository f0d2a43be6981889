import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  move: GraphMove,
  columnIndex: number,
): Species[] {
  const { species, count } = getElement(columns, columnIndex);
  if (task === 'read') return createRange(count).map(() => species);
  return getElement(move.caughtCritters, columnIndex).map(
    (index) => getElement(columns, getElement(critters, index).columnIndex).species,
  );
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
  return data.columns.map((column, index) => {
    const frame = getColumnFrame(layout, index);
    const value = getElement(move.barHeights, index);
    const isFocused = focus === `column-${index}`;
    const isWrong = phase === 'wrong' && isColumnWrong(data, move, index);
    const isInvolved = data.task !== 'read' || data.segments.some(({ columnIndex }) => columnIndex === index);
    const reaction = isInvolved ? (REACTIONS[phase] ?? null) : null;
    const isBar = data.graphType === 'bar';
    return (
      <Fragment key={index}>
        {isBar ? (
          <BarColumn
            species={column.species}
            columnIndex={index}
            value={value}
            layout={layout}
            isValueShown={phase === 'right' || (phase !== 'asking' && !isBarGiven(data, index))}
            reaction={reaction}
            onPull={isBarGiven(data, index) ? undefined : (height) => onPull(index, height)}
          />
        ) : (
          <StackColumn
            column={column}
            columnIndex={index}
            entries={listEntries(data, move, index)}
            layout={layout}
            reaction={reaction}
            isOpen={move.heldCritterIndex !== null}
            onPress={data.task === 'sort' ? () => onPress(index) : undefined}
          />
        )}
        {isBar && value > 0 && (isFocused || hasSupport) && (
          <Box
            frame={{
              x: layout.plot.x - 3,
              y: getValueY(layout, value) - 1,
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
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  guideLine: { backgroundColor: palette.cyanEdge },
  outline: { borderRadius: radii.small, borderWidth: 3, borderColor: palette.accent },
  wrongOutline: { borderColor: palette.wrong },
  badge: { borderRadius: radii.pill, backgroundColor: palette.danger },
});
