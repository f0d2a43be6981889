import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';

export type DialogAction = Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'onPress'>;

interface DialogProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  actions: DialogAction[];
  /** Called for Android's back button. */
  onDismiss: () => void;
}

const TRANSITION_MS = 160;

/**
 * The app's one modal. Mount it to show it; every callback must unmount it.
 * Callbacks run after the modal has hidden, because iOS cannot present a modal or screen during a dismissal.
 */
export function Dialog({ title, message, illustration, actions, onDismiss }: DialogProps): ReactNode {
  const [chosen, setChosen] = useState<Pick<DialogAction, 'onPress'> | null>(null);
  return (
    <Modal
      aria-label={title}
      isVisible={chosen === null}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={TRANSITION_MS}
      animationOutTiming={TRANSITION_MS}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.6}
      onBackButtonPress={() => setChosen(chosen ?? { onPress: onDismiss })}
      onModalHide={() => chosen?.onPress()}
    >
      <Card style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          {illustration}
          <AppText variant="title" role="heading" isCentered>
            {title}
          </AppText>
          {message !== undefined && <AppText isCentered>{message}</AppText>}
        </ScrollView>
        {actions.map((action) => (
          <Button key={action.label} {...action} onPress={() => setChosen(chosen ?? action)} />
        ))}
      </Card>
    </Modal>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 400, maxHeight: '92%', alignSelf: 'center', padding: spacing.large },
  content: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.small },
});
