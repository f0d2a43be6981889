import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { palette, shadows, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Picture } from './Picture';

interface ToastContent {
  title: string;
  message: string;
  picture: number;
}

export function showToast({ title, message, picture }: ToastContent): void {
  Toast.show({ type: 'info', text1: title, text2: message, props: { picture } });
  AccessibilityInfo.announceForAccessibility(`${title} ${message}`);
}

function renderToast({ text1, text2, isVisible, props }: ToastConfigParams<{ picture: number }>): ReactNode {
  if (!text1) return null;
  return (
    <Card role="status" aria-hidden={!isVisible} style={styles.toast}>
      <Picture source={props.picture} size={48} />
      <View style={styles.text}>
        <AppText variant="label">{text1}</AppText>
        <AppText variant="caption">{text2}</AppText>
      </View>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = { info: renderToast };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast type="info" config={TOAST_CONFIG} topOffset={insets.top + spacing.small} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: palette.gold,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
