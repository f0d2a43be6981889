import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { MAX_TITLE_FONT_SCALE } from './textScale';

const ROOT_TITLE_PROPS = { variant: 'title', maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE } as const;
const NESTED_TITLE_PROPS = { variant: 'heading' } as const;

interface PageProps {
  title?: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** True in a tab, where the tab bar already clears the bottom inset. */
  isTab?: boolean;
  isCentered?: boolean;
  children: ReactNode;
}

/** A scrolling screen that clears the system bars and the keyboard, with a readable width on tablets. */
export function Page({
  title,
  onBack,
  headerAction,
  footer,
  isTab,
  isCentered,
  children,
}: PageProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: theme.page, paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <View style={[styles.column, styles.header]}>
            {onBack && <IconButton label="Back" icon="arrow-back" onPress={onBack} />}
            <AppText {...(onBack ? NESTED_TITLE_PROPS : ROOT_TITLE_PROPS)} role="heading" style={styles.fill}>
              {title}
            </AppText>
            {headerAction}
          </View>
        )}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, isCentered && styles.centered]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.medium,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingVertical: spacing.small,
  },
  content: { flexGrow: 1, gap: spacing.medium, paddingTop: spacing.small, paddingBottom: spacing.medium },
  centered: { justifyContent: 'center' },
  footer: { gap: spacing.small, paddingTop: spacing.small, paddingBottom: spacing.medium },
});
