import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { fonts, palette, radii } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable, type ControlProps } from './Touchable';

const KEY_HEIGHT = 62;
const KEY_GAP = 5;
export const KEYPAD_HEIGHT = 2 * KEY_HEIGHT + KEY_GAP;

export interface KeypadProps {
  /** The digits entered so far. */
  value: string;
  maxLength: number;
  onChange: (value: string) => void;
  onSubmit: () => void;
  /** The control that each key is made of. */
  Key?: ComponentType<ControlProps>;
  style?: StyleProp<ViewStyle>;
}

export function Keypad({
  value,
  maxLength,
  onChange,
  onSubmit,
  Key = Touchable,
  style,
}: KeypadProps): ReactNode {
  // Stable callbacks keep the keys from re-rendering with each digit.
  const appendDigit = useLatestCallback((digit: string) =>
    onChange((value === '0' ? digit : value + digit).slice(0, maxLength)),
  );
  const eraseDigit = useLatestCallback(() => onChange(value.slice(0, -1)));
  const submitValue = useLatestCallback(onSubmit);
  const renderDigits = (digits: string): ReactNode =>
    [...digits].map((digit) => (
      <Key key={digit} label={digit} onPress={() => appendDigit(digit)} style={styles.key}>
        <Text allowFontScaling={false} style={styles.digit}>
          {digit}
        </Text>
      </Key>
    ));
  return (
    <View style={[styles.keypad, style]}>
      <View style={styles.row}>
        {renderDigits('12345')}
        <Key label="Erase" soundEffect="undo" onPress={eraseDigit} style={[styles.key, styles.eraseKey]}>
          <Icon name="backspace" color={palette.ink} size={28} />
        </Key>
      </View>
      <View style={styles.row}>
        {renderDigits('67890')}
        <Key label="Enter" soundEffect={null} onPress={submitValue} style={[styles.key, styles.submitKey]}>
          <Icon name="checkmark-sharp" color={palette.ink} size={36} />
        </Key>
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
