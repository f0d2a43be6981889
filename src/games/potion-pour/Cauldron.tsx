import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cauldron, foam, smoke } from '../../assets/art/potion-pour';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { formatCount } from '../../engine/words';
import { palette } from '../../styles/theme';
import { Box } from '../kit/Box';
import type { Frame } from '../kit/geometry';
import { ScenePet } from '../kit/ScenePet';
import { SceneText } from '../kit/SceneText';
import { Tween } from '../kit/Tween';

const PET = { width: 78, height: 94 };

interface CauldronProps {
  frame: Frame;
  /** Liters, written on the side. */
  amount?: number;
  failure: 'too-much' | 'too-little' | null;
}

/** The pet's pot. Too much potion boils over, and too little fizzles into smoke. */
export function Cauldron({ frame, amount, failure }: CauldronProps): ReactNode {
  const caption = amount === undefined ? undefined : formatCount(amount, 'liter');
  const isFoaming = failure === 'too-much';
  const isSmoking = failure === 'too-little';
  return (
    <>
      <Box frame={{ x: frame.x + (frame.width - PET.width) / 2, y: frame.y - PET.height + 16, ...PET }}>
        <ScenePet width={PET.width} />
      </Box>
      <Box frame={frame} label={caption && `Pot with ${caption}`}>
        <AnimatedView animation={failure ? 'wobble' : null} style={StyleSheet.absoluteFill}>
          <Picture source={cauldron} style={StyleSheet.absoluteFill} />
        </AnimatedView>
        <SceneText size={19} color={palette.white} style={styles.caption}>
          {caption}
        </SceneText>
      </Box>
      <Tween
        frame={{ ...frame, y: frame.y - 22 }}
        opacity={isFoaming ? 1 : 0}
        scale={isFoaming ? 1 : 0.3}
        durationMs={isFoaming ? 700 : 150}
        easing="overshoot"
      >
        <Picture source={foam} style={StyleSheet.absoluteFill} />
      </Tween>
      <Tween
        frame={{ ...frame, y: frame.y - (isSmoking ? 70 : 30) }}
        opacity={isSmoking ? 1 : 0}
        scale={isSmoking ? 1 : 0.3}
        durationMs={isSmoking ? 900 : 150}
        easing="decelerate"
      >
        <Picture source={smoke} style={StyleSheet.absoluteFill} />
      </Tween>
    </>
  );
}

const styles = StyleSheet.create({ caption: { position: 'absolute', top: 32 } });
