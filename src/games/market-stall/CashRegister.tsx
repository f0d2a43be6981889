import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { register } from '../../assets/art/market-stall';
import { Picture } from '../../components/Picture';
import { Box } from '../kit/Box';
import { formatMoney } from '../kit/money/denominations';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import { getRegisterFrame } from './layout';

const DISPLAY_COLOR = '#B9FFD9';

interface CashRegisterProps {
  label: string;
  /** The money on the counter. Null hides it. */
  totalCents: number | null;
  onPress(): void;
}

/** The commit button, with a display that rings up the money on the counter. */
export function CashRegister({ label, totalCents, onPress }: CashRegisterProps): ReactNode {
  const frame = getRegisterFrame(useSceneLayout().sceneHeight);
  const total = totalCents ? formatMoney(totalCents) : '';
  return (
    <>
      <TapTarget label={label} frame={frame} soundEffect={null} onPress={onPress}>
        <Picture source={register} style={StyleSheet.absoluteFill} />
        <SceneText font="heading" size={24} style={styles.label}>
          {label}
        </SceneText>
      </TapTarget>
      <Box
        frame={{ x: frame.x + 12, y: frame.y + 5, width: 66, height: 38 }}
        label={`Register: ${total || 'blank'}`}
      >
        <SceneText size={total.length > 4 ? 15 : 24} color={DISPLAY_COLOR}>
          {total || '– –'}
        </SceneText>
      </Box>
    </>
  );
}

const styles = StyleSheet.create({ label: { marginTop: 55 } });
