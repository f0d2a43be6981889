import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRange } from '../../../engine/arrays';
import { formatCount } from '../../../engine/words';
import { palette } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { SceneText } from '../../kit/SceneText';
import { getRaftFrame } from './layout';

const MAX_TALL_CRATE_COUNT = 4;

interface TensStackProps {
  raftIndex: number;
  count: number;
  isFocused: boolean;
}

/** An addend's tens, as crates beside its raft. */
export function TensStack({ raftIndex, count, isFocused }: TensStackProps): ReactNode {
  if (count === 0) return null;
  const height = count > MAX_TALL_CRATE_COUNT ? 23 : 36;
  return (
    <Box
      label={formatCount(count, 'ten')}
      frame={{ ...getRaftFrame(raftIndex), x: 3, width: 64 }}
      style={styles.stack}
    >
      {createRange(count).map((index) => (
        <View key={index} style={[styles.crate, { height }, isFocused && styles.focused]}>
          <SceneText size={15}>10</SceneText>
        </View>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', gap: 1 },
  crate: {
    width: 31,
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: '#70421F',
    backgroundColor: '#F0C48A',
  },
  focused: { borderColor: palette.white, backgroundColor: palette.gold },
});
