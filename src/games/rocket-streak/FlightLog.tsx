import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { planets } from '../../assets/art/rocket-streak';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { SceneText } from '../kit/SceneText';

const PLANET_WIDTH = 29;
const STRIP_SIZE = { width: 10 * PLANET_WIDTH, height: 60 };
const STRIP_FRAME = { x: 6, y: 10, ...STRIP_SIZE };

interface FlightLogProps {
  solvedCount: number;
  streakCount: number;
}

/** The round's trace: a route of ten planets that light up one per solved item, beside the streak counter. */
export function FlightLog({ solvedCount, streakCount }: FlightLogProps): ReactNode {
  return (
    <>
      <Box frame={STRIP_FRAME} style={styles.unvisited}>
        <Picture source={planets} style={STRIP_SIZE} />
      </Box>
      <Box frame={{ ...STRIP_FRAME, width: solvedCount * PLANET_WIDTH }} style={styles.visited}>
        <Picture source={planets} style={STRIP_SIZE} />
      </Box>
      <Box
        frame={{ x: 298, y: 16, width: 54, height: 34 }}
        label={`Streak: ${streakCount}`}
        style={styles.streak}
      >
        <Icon name="flame" color={streakCount > 0 ? palette.accent : palette.slate} size={20} />
        <SceneText size={19} color={palette.white}>
          {streakCount}
        </SceneText>
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  unvisited: { opacity: 0.25 },
  visited: { overflow: 'hidden', alignItems: 'flex-start' },
  streak: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: '#7C6BE0',
    backgroundColor: '#17124A',
  },
});
