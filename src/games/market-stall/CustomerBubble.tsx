import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { describePieces } from '../kit/money/denominations';
import { MoneyPiece } from '../kit/money/MoneyPiece';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { getSignTop } from './layout';
import { getExpectedCents, type ShoppingData } from './model';

function getReaction(counterCents: number, expectedCents: number): string {
  if (counterCents === expectedCents) return 'Thank you!';
  return counterCents < expectedCents ? 'Not enough!' : 'Too much!';
}

/** Shows the customer's reaction to a committed answer, and before that any money being handed over. */
export function CustomerBubble({
  data,
  counterCents,
}: {
  data: ShoppingData;
  counterCents: number;
}): ReactNode {
  const { phase } = useSceneState();
  const frame = { x: 216, y: getSignTop(useSceneLayout().sceneHeight) - 2, width: 138, height: 54 };
  if (phase === 'right' || phase === 'wrong') {
    return (
      <Box frame={frame} style={styles.bubble}>
        <SceneText font="heading" size={20}>
          {getReaction(counterCents, getExpectedCents(data))}
        </SceneText>
      </Box>
    );
  }
  if (data.task !== 'change') return null;
  return (
    <Box
      frame={frame}
      label={`The customer pays ${describePieces(data.customerPieces)}`}
      style={styles.bubble}
    >
      {data.customerPieces.map((piece, index) => (
        <MoneyPiece key={index} denomination={piece} quarterDiameter={42} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    borderRadius: radii.medium,
    borderBottomRightRadius: 2,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
});
