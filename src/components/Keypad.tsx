import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { fonts, palette, radii } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useStableCallback } from './useStableCallback';

const KEY_HEIGHT = 62;
const KEY_GAP = 5;
export const KEYPAD_HEIGHT = 2 * KEY_HEIGHT + KEY_GAP;

export interface KeypadProps {
  /** The digits entered so far. */
  value: string;
  maxLength: number;
  onChange: (value: string) => void;
  onSubmit: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Keypad({ value, maxLength, onChange, onSubmit, style }: KeypadProps): ReactNode {
  const appendDigit = useStableCallback((digit: string) =>
    onChange((value === '0' ? digit : value + digit).slice(0, maxLength)),
  );
  const eraseDigit = useStableCallback(() => onChange(value.slice(0, -1)));
  const submitValue = useStableCallback(onSubmit);
  const renderDigits = (digits: string): ReactNode =>
    [...digits].map((digit) => (
      <Touchable key={digit} label={digit} onPress={() => appendDigit(digit)} style={styles.key}>
        <Text allowFontScaling={false} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    ));
  return (
    <View style={[styles.keypad, style]}>
      <View style={styles.row}>
        {renderDigits('12345')}
        <Touchable
          label="Erase"
          soundEffect="undo"
          onPress={eraseDigit}
          style={[styles.key, styles.eraseKey]}
        >
          <Icon name="backspace" color={palette.ink} size={28} />
        </Touchable>
      </View>
      <View style={styles.row}>
        {renderDigits('67890')}
        <Touchable
          label="Enter"
          soundEffect={null}
          onPress={submitValue}
          style={[styles.key, styles.submitKey]}
        >
          <Icon name="checkmark-sharp" color={palette.ink} size={36} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    height: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    borderWidth: 1,
    borderBottomWidth: 5,
    borderColor: palette.slate,
    backgroundColor: palette.white,
  },
  eraseKey: { flex: 1.28, backgroundColor: palette.mist },
  submitKey: { flex: 1.28, borderColor: palette.accentEdge, backgroundColor: palette.accent },
  digit: { fontFamily: fonts.math, fontSize: 28, lineHeight: 36, color: palette.ink },
});
