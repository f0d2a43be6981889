import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { racingDuck } from '../../assets/art/duck-ferry';
import { AnimatedView } from '../../components/AnimatedView';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';

export const NUMBERED_DUCK_SIZE = 128;

interface NumberedDuckProps {
  value: number;
  isMissorted: boolean;
  highlightsOnes?: boolean;
}

export function NumberedDuck({ value, isMissorted, highlightsOnes }: NumberedDuckProps): ReactNode {
  const { phase } = useSceneState();
  const digits = String(value);
  return (
    <AnimatedView animation={phase === 'right' ? 'jump' : null}>
      <Picture source={racingDuck} size={NUMBERED_DUCK_SIZE} />
      <Box frame={{ x: 18, y: 58, width: 84, height: 60 }}>
        <SceneText size={digits.length > 2 ? 38 : 46}>
          {digits.slice(0, -1)}
          <Text style={highlightsOnes && styles.onesDigit}>{digits.slice(-1)}</Text>
        </SceneText>
      </Box>
      {isMissorted && (
        <View style={styles.cross}>
          <Icon name="close-circle" color={palette.wrong} size={48} />
        </View>
      )}
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  onesDigit: { color: palette.danger, textDecorationLine: 'underline' },
  cross: { position: 'absolute', left: 0, top: 6, borderRadius: radii.pill, backgroundColor: palette.white },
});
