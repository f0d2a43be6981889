import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from './Box';
import type { Frame } from './geometry';
import { useSceneState } from './SceneContext';
import { SceneText } from './SceneText';

interface AnswerSignProps {
  frame: Frame;
  /** Shows "?" when empty. */
  text: string;
  fontSize?: number;
}

/** Shows what the child entered or built, with a tick or a cross once it is judged. */
export function AnswerSign({ frame, text, fontSize = 30 }: AnswerSignProps): ReactNode {
  const { phase } = useSceneState();
  return (
    <Box
      frame={frame}
      label={`Your answer: ${text || 'empty'}`}
      style={[styles.sign, phase === 'right' && styles.right, phase === 'wrong' && styles.wrong]}
    >
      <SceneText size={fontSize}>{text || '?'}</SceneText>
      {phase === 'right' && <Icon name="checkmark-circle" color={palette.rightEdge} size={26} />}
      {phase === 'wrong' && <Icon name="close-circle" color={palette.wrong} size={26} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  sign: {
    flexDirection: 'row',
    gap: 4,
    borderRadius: radii.medium,
    borderWidth: 3,
    borderColor: palette.cyan,
    backgroundColor: palette.white,
    boxShadow: shadows.soft,
  },
  right: { borderColor: palette.right },
  wrong: { borderColor: palette.wrong },
});
