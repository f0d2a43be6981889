import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Button } from 'react-native';
import { App } from '../../App';
import { storeChildren } from '../../dev/scenarios/loadScenario';
import { GAME_TABLE } from '../../src/games/gameTable';
import { loadFamily } from '../../src/services/storage/family';
import { createChild } from '../support/children';
import { createEchoRules, WRONG_MOVE } from '../support/echoRules';
import { createTestServices } from '../support/testServices';
import { advanceTime } from './support/rendererDriver';

const CRASH_MOVE = -99;

function Scene({ item, move, phase, onChange, onCommit }) {
  if (move === CRASH_MOVE) throw new Error('Scene crashed');
  return (
    <>
      <Button title="Right" accessibilityLabel="Right" onPress={() => onCommit(item.data)} />
      <Button title="Wrong" accessibilityLabel="Wrong" onPress={() => onCommit(WRONG_MOVE)} />
      <Button title={`Phase: ${phase}`} accessibilityLabel="Crash" onPress={() => onChange(CRASH_MOVE)} />
    </>
  );
}

/** A number waits that many milliseconds; anything else is the label of a button to press. */
async function performSteps(steps: (string | RegExp | number)[]) {
  for (const step of steps) {
    if (typeof step !== 'number') fireEvent.press(screen.getByLabelText(step));
    await advanceTime(typeof step === 'number' ? step : 0);
  }
}

async function openGame() {
  jest
    .spyOn(GAME_TABLE['place-value'], 'loadGame')
    .mockResolvedValue({ rules: createEchoRules(20), view: { Scene, backdrop: 1 } });
  const services = createTestServices();
  await storeChildren(services.storage, [createChild()]);
  render(<App services={services} />);
  await performSteps([100, /^Play next/, 'Play', 0]);
  const readExplorer = async () => (await loadFamily(services.storage)).explorers[0];
  return { services, readExplorer };
}

async function setAppState(state) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

test.each([
  ['presenting', []],
  ['asking', [400]],
  ['right', [400, 'Right']],
  ['wrong', [400, 'Wrong']],
  ['timed-out', [400, 20_100]],
  ['solution', [400, 'Wrong', 2000, 'Wrong', 2000]],
])('a minute in the background during the %s phase changes nothing', async (phase, steps) => {
  const { readExplorer } = await openGame();
  await performSteps(steps);
  await setAppState('background');
  const explorerBefore = await readExplorer();

  await advanceTime(60_000);
  await setAppState('active');

  expect(screen.getByText(new RegExp(`Phase: ${phase}`, 'i'))).toBeOnTheScreen();
  expect(await readExplorer()).toEqual(explorerBefore);
});

test('a crash inside a game returns to the Map with its answers kept', async () => {
  const { readExplorer } = await openGame();
  await performSteps([400, 1000, 'Right', 1100, 400]);

  const consoleError = jest.mocked(console.error).mockImplementation(() => {});
  await performSteps(['Crash', 500]);
  consoleError.mockClear();

  expect(screen.getByLabelText(/^Play next/)).toBeOnTheScreen();
  expect(await readExplorer()).toMatchObject({
    profile: { coins: 1 },
    openSession: null,
    recentSessions: [{ correctCount: 1 }],
  });
});

test('a failed save is shown until a retry succeeds', async () => {
  const { services, readExplorer } = await openGame();
  const setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await performSteps([400, 1000, 'Right']);
  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();

  setItem.mockRestore();
  await advanceTime(3000);

  expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  expect((await readExplorer()).profile.coins).toBe(1);
});
