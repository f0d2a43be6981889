import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { MESSAGE_CLEARANCE } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { CARD_COLORS } from './Card';
import { listBarRows } from './layout';
import type { Equation, Quantity } from './model';

export const BAR_MODEL_FRAME = { x: 76, y: MESSAGE_CLEARANCE + 3, width: 208, height: 62 };

function Bar({ quantity }: { quantity: Quantity }): ReactNode {
  const { color, ...surface } = CARD_COLORS[quantity.isUnknown ? 'unknown' : 'number'];
  return (
    <View style={[styles.bar, surface, { flex: quantity.value }]}>
      <SceneText font="heading" size={13} color={color}>
        {quantity.caption}
      </SceneText>
      <SceneText size={17} color={color}>
        {quantity.isUnknown ? '?' : quantity.value}
      </SceneText>
    </View>
  );
}

/** The story's amounts as two rows of bars, as a teacher would sketch them. */
export function BarModel({ equation, isFocused }: { equation: Equation; isFocused: boolean }): ReactNode {
  const rows = listBarRows(equation);
  const rowLabels = rows.map((row) =>
    row
      .map((quantity) => `${quantity.caption} ${quantity.isUnknown ? 'mystery' : quantity.value}`)
      .join(' and '),
  );
  return (
    <Box
      frame={BAR_MODEL_FRAME}
      label={`Bars: ${rowLabels.join(', as long as ')}`}
      style={[styles.board, isFocused && styles.focused]}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((quantity, index) => (
            <Bar key={index} quantity={quantity} />
          ))}
        </View>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  board: {
    gap: 2,
    padding: 4,
    borderRadius: radii.small,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
  focused: { boxShadow: `0 0 0 4px ${palette.gold}` },
  row: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  bar: {
    minWidth: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: 5,
    borderWidth: 1.5,
  },
});
