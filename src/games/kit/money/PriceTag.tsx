import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../../styles/theme';
import { Box } from '../Box';
import { createCenteredFrame, type Point } from '../geometry';
import { SceneText } from '../SceneText';
import { formatMoney } from './denominations';

interface PriceTagProps {
  center: Point;
  productName: string;
  /** Null shows a question mark. */
  priceCents: number | null;
  /** What the child has written so far, shown while `priceCents` is null. */
  writtenPrice?: string;
  fontSize?: number;
}

export function PriceTag({
  center,
  productName,
  priceCents,
  writtenPrice,
  fontSize = 19,
}: PriceTagProps): ReactNode {
  const price = priceCents === null ? writtenPrice : formatMoney(priceCents);
  return (
    <Box
      frame={createCenteredFrame(center, 200, 44)}
      label={`Price of the ${productName}: ${price || 'blank'}`}
    >
      <View style={styles.tag}>
        <View style={styles.hole} />
        <SceneText size={fontSize}>{price || '?'}</SceneText>
      </View>
    </Box>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderRadius: 5,
    borderTopLeftRadius: radii.medium,
    borderBottomLeftRadius: radii.medium,
    borderWidth: 2,
    borderColor: palette.accentEdge,
    backgroundColor: palette.cream,
    transform: [{ rotate: '-4deg' }],
  },
  hole: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: palette.accentEdge },
});
