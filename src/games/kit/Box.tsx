import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getFrameStyle, type Frame } from './geometry';

interface BoxProps {
  frame: Frame;
  /** Describes a picture that carries math to screen readers. Omit for decoration. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A non-interactive view at `frame` that centres its children. */
export function Box({ frame, label, style, children }: BoxProps): ReactNode {
  const accessibility =
    label === undefined ? {} : ({ accessible: true, role: 'img', 'aria-label': label } as const);
  return (
    <View style={[styles.box, getFrameStyle(frame), style]} {...accessibility}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
