import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { palette, radii } from '../../styles/theme';
import { Box } from './Box';
import { createCenteredFrame, type Point } from './geometry';

interface VerdictBadgeProps {
  center: Point;
  isRight: boolean;
  label?: string;
}

/** A tick or a cross on one part of a judged answer. */
export function VerdictBadge({ center, isRight, label }: VerdictBadgeProps): ReactNode {
  return (
    <Box frame={createCenteredFrame(center, 34)} label={label} style={styles.badge}>
      <Icon
        name={isRight ? 'checkmark-circle' : 'close-circle'}
        color={isRight ? palette.rightEdge : palette.wrong}
        size={32}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: { zIndex: 2, borderRadius: radii.pill, backgroundColor: palette.white },
});
