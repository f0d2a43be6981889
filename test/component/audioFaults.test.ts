import { createAudioPlayer } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { createSound } from '../../src/services/sound';
import { createSpeech } from '../../src/services/speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn(), stop: jest.fn() }));

const VOICES: any = [{ language: 'en-US' }];

const throwError = () => {
  throw new Error('Native module failed');
};
const hangForever = () => new Promise<any>(() => {});

async function createEnabledSpeech(onSpeakingChange = jest.fn()) {
  const speech = createSpeech(onSpeakingChange);
  speech.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);
  return speech;
}

beforeEach(() => {
  jest.mocked(getAvailableVoicesAsync).mockReset().mockResolvedValue(VOICES);
  jest.mocked(stop).mockReset().mockResolvedValue();
  jest
    .mocked(speak)
    .mockReset()
    .mockImplementation((_text, options: any) => options.onDone());
});

test.each([
  ['finds no voice', async () => []],
  ['throws', throwError],
  ['never answers', hangForever],
])('speech is unavailable when the voice query %s', async (_title, query) => {
  jest.mocked(getAvailableVoicesAsync).mockImplementation(query);
  expect((await createEnabledSpeech()).isAvailable()).toBe(false);
});

test('speech becomes available when the voice query answers late', async () => {
  jest
    .mocked(getAvailableVoicesAsync)
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 9000, VOICES)));
  const speech = await createEnabledSpeech();
  await jest.advanceTimersByTimeAsync(9000);
  expect(speech.isAvailable()).toBe(true);
});

test.each([
  ['speak throws', speak, throwError],
  ['speak never finishes', speak, () => {}],
  ['stop never answers', stop, hangForever],
])('a narration still ends when %s', async (_title, nativeFunction: any, implementation) => {
  nativeFunction.mockImplementation(implementation);
  const onEnd = jest.fn();
  void (await createEnabledSpeech()).speakText('Hello').then(onEnd);
  await jest.advanceTimersByTimeAsync(3000);
  expect(onEnd).toHaveBeenCalled();
});

test('of two narrations requested together, only the later is spoken', async () => {
  const speech = await createEnabledSpeech();
  await Promise.all([speech.speakText('First'), speech.speakText('Second')]);
  expect(jest.mocked(speak).mock.calls.map(([text]) => text)).toEqual(['Second']);
});

test('music is ducked for the length of a narration', async () => {
  const setMusicDucked = jest.fn();
  await (await createEnabledSpeech(setMusicDucked)).speakText('Hello');
  expect(setMusicDucked.mock.calls).toEqual([[true], [false]]);
});

test('an effect plays after an earlier audio failure', async () => {
  const player: any = { play: jest.fn(), seekTo: async () => {} };
  jest.mocked(createAudioPlayer).mockImplementationOnce(throwError).mockReturnValueOnce(player);
  const sound = createSound();
  sound.setEffectsEnabled(true);

  sound.playEffect('right');
  sound.playEffect('right');
  await jest.advanceTimersByTimeAsync(50);

  expect(player.play).toHaveBeenCalledTimes(1);
});
