import { render, screen } from '@testing-library/react-native';
import { Round, type RoundProps } from '../../../src/games/round/Round';
import { ServicesContext } from '../../../src/services/ServicesContext';
import { createTestServices } from '../../support/testServices';
import { advanceTime } from './rendererDriver';

export async function waitForInput() {
  for (let elapsedMs = 0; screen.getByLabelText('Play area').props['aria-busy']; elapsedMs += 400) {
    if (elapsedMs > 10_000) throw new Error('Input did not open within 10000 ms');
    await advanceTime(400);
  }
}

export async function renderRound(
  game,
  { level = 1, services = createTestServices(), ...overrides }: any = {},
) {
  const props: RoundProps = {
    game,
    pet: { petId: 'fox' },
    coins: 0,
    timers: 'standard',
    isPaused: false,
    seenControlIds: [],
    itemLimit: 10,
    getDifficulty: () => ({ level, isReview: false, factResults: {} }),
    onControlSeen: jest.fn(),
    onPause: jest.fn(),
    onAnswer: jest.fn(),
    onComplete: jest.fn(),
    ...overrides,
  };
  const createTree = (changes = {}) => (
    <ServicesContext value={services}>
      <Round {...props} {...changes} />
    </ServicesContext>
  );
  render(createTree());
  await waitForInput();
  return { ...props, services, updateProps: (changes) => screen.rerender(createTree(changes)) };
}
