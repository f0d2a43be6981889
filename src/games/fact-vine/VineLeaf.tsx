import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { blossom, grownLeaf, wiltedLeaf, youngLeaf } from '../../assets/art/fact-vine';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { getCenter, getFrameStyle, type Frame } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';
import { VerdictBadge } from '../kit/VerdictBadge';
import { LEAF_SIZE } from './layout';

export type LeafGrowth = 'young' | 'grown' | 'wilted';

const EQUALS_FRAME = { x: 194, y: 0, width: 26, height: LEAF_SIZE.height };
const BADGE_FRAME = { x: 272, y: 2, width: 34, height: 34 };
const HALO_FRAME = { x: 30, y: 3, width: 250, height: LEAF_SIZE.height - 6 };

interface VineLeafProps {
  frame: Frame;
  growth: LeafGrowth;
  bloomDelayMs: number;
  isFocused: boolean;
  children: ReactNode;
}

/** A leaf that carries one sentence. A true one turns lush and flowers; a false one browns and droops. */
export function VineLeaf({ frame, growth, bloomDelayMs, isFocused, children }: VineLeafProps): ReactNode {
  return (
    <Tween frame={frame} rotation={growth === 'wilted' ? 3.5 : 0} easing="overshoot" style={styles.leaf}>
      <Picture source={youngLeaf} style={LEAF_SIZE} />
      {growth !== 'young' && (
        <AnimatedView animation="fadeIn" delayMs={bloomDelayMs} style={StyleSheet.absoluteFill}>
          <Picture source={growth === 'grown' ? grownLeaf : wiltedLeaf} style={LEAF_SIZE} />
        </AnimatedView>
      )}
      {isFocused && <Box frame={HALO_FRAME} style={styles.halo} />}
      <Box frame={EQUALS_FRAME}>
        <SceneText size={28}>=</SceneText>
      </Box>
      {children}
      {growth === 'grown' && (
        <AnimatedView animation="popIn" delayMs={bloomDelayMs} style={getFrameStyle(BADGE_FRAME)}>
          <Picture source={blossom} size={BADGE_FRAME.width} />
        </AnimatedView>
      )}
      {growth === 'wilted' && (
        <VerdictBadge center={getCenter(BADGE_FRAME)} isRight={false} label="This leaf wilted" />
      )}
    </Tween>
  );
}

const styles = StyleSheet.create({
  leaf: { transformOrigin: 'left' },
  halo: {
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.accent,
    backgroundColor: palette.cream,
  },
});
