import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { palette, radii } from '../../styles/theme';
import { SceneText } from '../kit/SceneText';
import type { Operator } from './model';

export const CARD_COLORS = {
  number: { backgroundColor: palette.cream, borderColor: palette.goldEdge, color: palette.ink },
  unknown: { backgroundColor: '#7C3FD6', borderColor: '#D9C2FF', color: palette.white },
  operator: { backgroundColor: '#7FE3F0', borderColor: palette.cyanEdge, color: palette.ink },
};

export const OPERATOR_LABELS: Record<Operator, string> = { '+': 'Plus sign', '−': 'Minus sign' };

interface CardProps {
  variant: keyof typeof CARD_COLORS;
  text: string;
  /** Marks the card that the keypad fills. */
  isActive?: boolean;
}

/** The face of a number, unknown or sign. It fills its parent. */
export function Card({ variant, text, isActive = false }: CardProps): ReactNode {
  const { color, ...surface } = CARD_COLORS[variant];
  const numberSize = text.length > 2 ? 24 : 32;
  return (
    <AnimatedView
      animation={isActive ? 'pulse' : 'popIn'}
      style={[styles.card, surface, variant === 'operator' && styles.round, isActive && styles.active]}
    >
      <SceneText size={variant === 'operator' ? 38 : numberSize} color={color}>
        {text}
      </SceneText>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 3,
    borderBottomWidth: 6,
  },
  round: { borderRadius: radii.pill },
  active: { borderColor: palette.gold, boxShadow: `0 0 10px 2px ${palette.gold}` },
});
