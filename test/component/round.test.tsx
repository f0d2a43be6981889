import { fireEvent, screen } from '@testing-library/react-native';
import { createEchoRules } from '../support/echoRules';
import { createTestServices } from '../support/testServices';
import { advanceTime } from './support/rendererDriver';
import { renderRound } from './support/renderRound';

const timedGame = { rules: createEchoRules(10), view: { Scene: () => null, backdrop: 1 } };

function createServicesWithSpeech(overrides) {
  const services = createTestServices();
  return { ...services, speech: { ...services.speech, ...overrides } };
}

describe('the item timer', () => {
  test('running out is one miss, and then the round waits for a tap', async () => {
    const { onAnswer } = await renderRound(timedGame);
    await advanceTime(10_000);
    await advanceTime(60_000);
    expect(jest.mocked(onAnswer).mock.calls).toEqual([[expect.objectContaining({ correct: false })]]);
    expect(screen.getByLabelText('Next')).toBeOnTheScreen();
  });

  test('is doubled by the relaxed setting', async () => {
    const { onAnswer } = await renderRound(timedGame, { timers: 'relaxed' });
    await advanceTime(19_000);
    expect(onAnswer).not.toHaveBeenCalled();
    await advanceTime(1000);
    expect(onAnswer).toHaveBeenCalled();
  });

  test('never runs out when timers are off', async () => {
    const { onAnswer } = await renderRound(timedGame, { timers: 'off' });
    await advanceTime(60_000);
    expect(onAnswer).not.toHaveBeenCalled();
  });

  test('does not start until the narration ends', async () => {
    const { onAnswer } = await renderRound(timedGame, {
      services: createServicesWithSpeech({ speakText: () => new Promise(() => {}) }),
    });
    await advanceTime(60_000);
    expect(onAnswer).not.toHaveBeenCalled();
  });

  test('stops for a hint', async () => {
    const { onAnswer } = await renderRound(timedGame);
    fireEvent.press(screen.getByLabelText('Hint'));
    await advanceTime(60_000);
    expect(onAnswer).not.toHaveBeenCalled();
  });

  test('resumes after a pause with the time that was left', async () => {
    const { onAnswer, updateProps } = await renderRound(timedGame);
    await advanceTime(6000);
    updateProps({ isPaused: true });
    await advanceTime(60_000);
    updateProps({ isPaused: false });
    await advanceTime(3900);
    expect(onAnswer).not.toHaveBeenCalled();
    await advanceTime(200);
    expect(onAnswer).toHaveBeenCalled();
  });
});

describe('narration', () => {
  test('the item is spoken in words, and the speaker button repeats it', async () => {
    const { services } = await renderRound(timedGame);
    fireEvent.press(screen.getByLabelText('Hear it again'));
    const spokenItem = expect.stringMatching(/^Repeat [a-z-]+\.$/);
    expect(services.speech.speakText.mock.calls).toEqual([[spokenItem], [spokenItem]]);
  });

  test('without speech the speaker button is hidden and the text stays', async () => {
    await renderRound(timedGame, { services: createServicesWithSpeech({ isAvailable: () => false }) });
    expect(screen.queryByLabelText('Hear it again')).toBeNull();
    expect(screen.getByText(/^Repeat \d+\.$/)).toBeOnTheScreen();
  });
});
