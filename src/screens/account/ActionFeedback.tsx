import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing, useTheme } from '../../styles/theme';

interface ActionFeedbackProps {
  progressMessage: string | null;
  errorMessage: string | null;
}

export function ActionFeedback({ progressMessage, errorMessage }: ActionFeedbackProps): ReactNode {
  const theme = useTheme();
  if (!progressMessage && !errorMessage) return null;
  const color = errorMessage ? theme.wrongText : theme.primaryText;
  return (
    <View role={errorMessage ? 'alert' : 'status'} style={styles.row}>
      {errorMessage ? (
        <Icon name="alert-circle" color={color} />
      ) : (
        <ActivityIndicator color={color} aria-hidden />
      )}
      <AppText variant="label" color={color} style={styles.message}>
        {errorMessage ?? progressMessage}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  message: { flexShrink: 1 },
});
