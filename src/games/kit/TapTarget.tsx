import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { getFrameStyle, type Frame } from './geometry';

export interface TapTargetProps extends TouchableProps {
  frame: Frame;
}

/** A control at `frame` that centres its children. */
export function TapTarget({ frame, style, ...props }: TapTargetProps): ReactNode {
  return <Touchable style={[styles.target, getFrameStyle(frame), style]} {...props} />;
}

const styles = StyleSheet.create({ target: { alignItems: 'center', justifyContent: 'center' } });
