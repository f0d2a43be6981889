import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { Dialog } from '../../src/components/Dialog';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createTestServices } from '../support/testServices';

// react-native-modal uses InteractionManager, whose getter logs a deprecation warning.
beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

function renderDialog() {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <ServicesContext value={createTestServices()}>
      <Dialog
        title="Paused"
        actions={[{ label: 'Leave', onPress: handlers.onConfirm }]}
        onDismiss={handlers.onDismiss}
      />
    </ServicesContext>,
  );
  return handlers;
}

async function finishFade() {
  for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** UIKit reports the end of a dismissal; Android has no such event. */
function finishNativeDismissal() {
  if (Platform.OS === 'ios') act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
}

test('runs an action once, after the modal has hidden', async () => {
  const { onConfirm } = renderDialog();
  fireEvent.press(screen.getByLabelText('Leave'));
  expect(onConfirm).not.toHaveBeenCalled();
  await finishFade();
  expect(onConfirm).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  finishNativeDismissal();
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('the accessibility escape gesture dismisses the dialog', async () => {
  const { onDismiss } = renderDialog();
  fireEvent(screen.getByText('Paused'), 'accessibilityEscape');
  await finishFade();
  finishNativeDismissal();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
