import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing, useTheme } from '../../styles/theme';

interface ActionFeedbackProps {
  progressMessage: string | null;
  errorMessage: string | null;
}

export function ActionFeedback({ progressMessage, errorMessage }: ActionFeedbackProps): ReactNode {
  const theme = useTheme();
  const message = errorMessage ?? progressMessage;
  useAnnouncement(message);
  if (!message) return null;
  const color = errorMessage ? theme.wrongText : theme.primaryText;
  return (
    <View role={errorMessage ? 'alert' : 'status'} style={styles.row}>
      {errorMessage ? (
        <Icon name="alert-circle" color={color} />
      ) : (
        <View aria-hidden>
          <ActivityIndicator color={color} />
        </View>
      )}
      <AppText variant="label" color={color} style={styles.message}>
        {message}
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
