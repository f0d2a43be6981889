import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { MAX_CONTENT_WIDTH, radii, shadows, spacing, useTheme } from '../../styles/theme';

export const TILE_ART_SIZE = 72;
const TINT_ALPHA_HEX = '38';

interface TileProps extends Omit<TouchableProps, 'style'> {
  title: string;
  art: ReactNode;
  /** As #RRGGBB. */
  color: string;
  /** At the default font scale. Decides the column count. */
  minWidth?: number;
  isChecked?: boolean;
  isFaded?: boolean;
  /** A second control, drawn over the card. */
  overlay?: ReactNode;
}

/** One cell of a wrapping grid: a card with art in a tinted circle. */
export function Tile({
  title,
  art,
  color,
  minWidth = 116,
  isChecked,
  isFaded,
  overlay,
  children,
  ...props
}: TileProps): ReactNode {
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (minWidth * Math.max(1, fontScale))),
  );
  const surface = {
    backgroundColor: theme.card,
    borderColor: isChecked ? color : theme.card,
    borderBottomColor: isFaded ? theme.border : color,
  };
  return (
    // Rounded down, because a row that sums to just over 100% wraps early.
    <View style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}>
      <Touchable style={[styles.card, surface]} {...props}>
        <View style={[styles.circle, { backgroundColor: color + TINT_ALPHA_HEX }, isFaded && styles.faded]}>
          {art}
        </View>
        <AppText variant="label" isCentered>
          {title}
        </AppText>
        {children}
        {isChecked && (
          <View style={styles.checkmark}>
            <Icon name="checkmark-circle" color={theme.rightText} />
          </View>
        )}
      </Touchable>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 4 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: spacing.small,
    borderRadius: radii.medium,
    borderWidth: 2,
    borderBottomWidth: 4,
    boxShadow: shadows.soft,
  },
  circle: {
    width: TILE_ART_SIZE,
    height: TILE_ART_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  faded: { opacity: 0.6 },
  checkmark: { position: 'absolute', top: 2, right: 2 },
});
