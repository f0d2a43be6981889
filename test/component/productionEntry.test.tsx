import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';
import { advanceTime } from './support/rendererDriver';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

test('the production entry boots, and a new child reaches a question', async () => {
  const [[RootComponent]]: any = jest.mocked(registerRootComponent).mock.calls;
  render(<RootComponent />);
  await advanceTime(100);

  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Mo');
  for (const label of ["Let's go", /^Play next/, 'Play']) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(500);
    await advanceTime(500);
  }

  expect(screen.getByLabelText('Question 1 of 10')).toBeOnTheScreen();
});
