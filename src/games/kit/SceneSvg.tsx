import type { ReactNode } from 'react';
import Svg, { type SvgProps } from 'react-native-svg';

interface SceneSvgProps extends SvgProps {
  width: number;
  height: number;
}

/** An Svg of fractional size. On iOS and Android, Svg truncates `width` and `height` and clips its drawing. */
export function SceneSvg({ style, ...props }: SceneSvgProps): ReactNode {
  return <Svg style={[{ minWidth: props.width, minHeight: props.height }, style]} {...props} />;
}
