import type { ReactNode } from 'react';
import { StyleSheet, Text, type Role } from 'react-native';
import { fonts } from '../../styles/theme';
import { joinEquations, LINE_HEIGHT_RATIO } from './questionText';

interface MathTextProps {
  text: string;
  size: number;
  color: string;
  numberColor: string;
  role: Role;
  isBold?: boolean;
}

/** A sentence with its numbers in bold and colour. */
export function MathText({ text, size, color, numberColor, role, isBold }: MathTextProps): ReactNode {
  // split() with a capture group puts the numbers at the odd indices.
  const segments = joinEquations(text).split(/(\$?\d+(?:[:/]\d+)?¢?)/);
  const font = {
    fontFamily: isBold ? fonts.math : fonts.body,
    fontSize: size,
    lineHeight: size * LINE_HEIGHT_RATIO,
    color,
  };
  return (
    <Text role={role} allowFontScaling={false} style={[styles.text, font]}>
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} style={[styles.number, { color: numberColor }]}>
            {segment}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, textAlign: 'center' },
  number: { fontFamily: fonts.math },
});
