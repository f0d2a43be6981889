import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, radii, spacing, useTheme } from '../styles/theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, ...props }: TextFieldProps): ReactNode {
  const theme = useTheme();
  useAnnouncement(error);
  const colors = {
    color: theme.text,
    backgroundColor: theme.card,
    borderColor: error ? theme.wrongText : theme.primary,
  };
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={theme.mutedText}
        style={[styles.input, colors]}
        {...props}
      />
      {error ? (
        <AppText role="alert" color={theme.wrongText}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 56,
    paddingHorizontal: spacing.medium,
    borderWidth: 2,
    borderRadius: radii.medium,
    fontFamily: fonts.math,
    fontSize: 22,
  },
});
