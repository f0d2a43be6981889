import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createRange } from '../../../engine/arrays';
import { palette, radii } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { createCenteredFrame } from '../../kit/geometry';
import { SceneText } from '../../kit/SceneText';
import { useSceneLayout } from '../../kit/Stage';
import { getPivot } from '../layout';
import type { WeightData } from './model';

function getSupportText(data: WeightData): string {
  if (data.task === 'order') return 'Heavy\ngoes\ndown';
  if (data.task !== 'hidden')
    return data.rack.some(({ unit }) => unit === 'block') ? 'Flat means equal' : '1 kg\n=\n1000 g';
  const leftTerms = [...createRange(data.giftCount).map(() => '?'), ...data.leftAmounts];
  return `${leftTerms.join(' + ')} =\n${data.rightAmounts.join(' + ')}`;
}

/** A card between the seats that shows how to read the seesaw, or the seesaw as an equation. */
export function SupportCard({ data }: { data: WeightData }): ReactNode {
  const pivot = getPivot(useSceneLayout().sceneHeight);
  return (
    <Box frame={createCenteredFrame({ x: pivot.x, y: pivot.y - 62 }, 88, 74)} style={styles.card}>
      <SceneText size={16}>{getSupportText(data)}</SceneText>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.medium,
    borderWidth: 2,
    borderColor: palette.goldEdge,
    backgroundColor: palette.cream,
  },
});
