import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { MAX_TITLE_FONT_SCALE, useIsTextLarge } from './textScale';

export type DialogAction = Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'onPress'>;

interface DialogProps {
  title: string;
  message?: string;
  /** Left out when large text needs the room. */
  illustration?: ReactNode;
  actions: DialogAction[];
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
}

const TRANSITION_MS = 160;

// onModalHide runs before UIKit has finished the dismissal. onDismiss runs after it, but only on iOS.
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/**
 * The app's one modal. Mount it to show it; every callback must unmount it.
 * Callbacks run after the modal has hidden, because iOS cannot present a modal or screen during a dismissal.
 */
export function Dialog({ title, message, illustration, actions, onDismiss }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const [chosen, setChosen] = useState<Pick<DialogAction, 'onPress'> | null>(null);
  const requestDismissal = (): void => setChosen(chosen ?? { onPress: onDismiss });
  const hiddenHandler = { [HIDDEN_EVENT_NAME]: () => chosen?.onPress() };
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      aria-label={title}
      isVisible={chosen === null}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={TRANSITION_MS}
      animationOutTiming={TRANSITION_MS}
      // A screen reader would land on the library's backdrop, a full-screen control with no label.
      hasBackdrop={false}
      style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      onBackButtonPress={requestDismissal}
      {...hiddenHandler}
    >
      <Card style={styles.card} onAccessibilityEscape={requestDismissal}>
        {/* The buttons scroll with the message, so that they never cover the end of a warning. */}
        <ScrollView alwaysBounceVertical={false} persistentScrollbar contentContainerStyle={styles.content}>
          <View style={styles.text}>
            {!isTextLarge && illustration}
            <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} isCentered>
              {title}
            </AppText>
            {message !== undefined && <AppText isCentered>{message}</AppText>}
          </View>
          {actions.map((action) => (
            <Button key={action.label} {...action} onPress={() => setChosen(chosen ?? action)} />
          ))}
        </ScrollView>
      </Card>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { margin: 0, paddingHorizontal: spacing.medium, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  card: { width: '100%', maxWidth: 400, maxHeight: '96%', alignSelf: 'center', paddingHorizontal: 0 },
  content: { gap: spacing.small, paddingHorizontal: spacing.large, paddingVertical: spacing.small },
  text: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.small },
});
