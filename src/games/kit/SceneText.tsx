import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { fonts, palette } from '../../styles/theme';

interface SceneTextProps extends TextProps {
  size: number;
  color?: string;
  font?: keyof typeof fonts;
}

/** Centred text in scene units. It scales with the stage, not with the system font size. */
export function SceneText({
  size,
  color = palette.ink,
  font = 'math',
  style,
  ...props
}: SceneTextProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      style={[
        { fontFamily: fonts[font], fontSize: size, lineHeight: size * 1.25, color, textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
