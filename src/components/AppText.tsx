import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { fonts, useTheme } from '../styles/theme';

const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: string;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color, isCentered, style, ...props }: AppTextProps): ReactNode {
  const theme = useTheme();
  const defaultColor = variant === 'caption' ? theme.mutedText : theme.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variants[variant], { color: color ?? defaultColor }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 25 },
  label: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  number: { fontFamily: fonts.math, fontSize: 32, lineHeight: 42 },
});

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
