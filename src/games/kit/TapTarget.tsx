import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getFrameStyle, type Frame } from './geometry';
import { SceneTouchable, type SceneTouchableProps } from './SceneTouchable';

export interface TapTargetProps extends SceneTouchableProps {
  frame: Frame;
}

/** A control at `frame` that centres its children. */
export function TapTarget({ frame, style, ...props }: TapTargetProps): ReactNode {
  return <SceneTouchable style={[styles.target, getFrameStyle(frame), style]} {...props} />;
}

const styles = StyleSheet.create({ target: { alignItems: 'center', justifyContent: 'center' } });
