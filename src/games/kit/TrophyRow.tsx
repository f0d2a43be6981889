import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getFrameStyle, type Frame } from './geometry';

interface TrophyRowProps {
  /** In the order that they are won. */
  trophies: { source: number; frame: Frame }[];
  solvedCount: number;
}

/** A round's trace as faint pictures, of which one pops into full colour per solved item. */
export function TrophyRow({ trophies, solvedCount }: TrophyRowProps): ReactNode {
  return trophies.map(({ source, frame }, index) => (
    <AnimatedView
      key={index}
      animation={index < solvedCount ? 'popIn' : null}
      style={[getFrameStyle(frame), index >= solvedCount && styles.faint]}
    >
      <Picture source={source} style={StyleSheet.absoluteFill} />
    </AnimatedView>
  ));
}

const styles = StyleSheet.create({ faint: { opacity: 0.25 } });
