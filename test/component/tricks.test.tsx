import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { TRICK_IDS } from '../../src/data/tricks';
import { TRICK_TABLE } from '../../src/games/tricks/trickTable';
import { GameBoundary } from '../../src/screens/game/GameBoundary';
import TrickLessonScreen from '../../src/screens/tricks/TrickLessonScreen';
import TrickPracticeScreen from '../../src/screens/tricks/TrickPracticeScreen';
import TricksScreen from '../../src/screens/tricks/TricksScreen';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createAppStore } from '../../src/store/createStore';
import { addExplorer } from '../../src/store/familyThunks';
import { selectActiveExplorer } from '../../src/store/selectors';
import { parseNumbers } from '../games/gameSpec';
import { createTrickSpec } from '../games/tricks/spec';
import { createTestServices } from '../support/testServices';
import { advanceTime, rendererDriver } from './support/rendererDriver';
import { renderRound } from './support/renderRound';

async function pressButton(label) {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

async function renderTrick(trickId, level = 1) {
  const round = await renderRound(await TRICK_TABLE[trickId].loadGame(), { level, itemLimit: null });
  return { ...round, operands: parseNumbers(await rendererDriver.readQuestion()) };
}

test.each(TRICK_IDS)('%s takes a two-digit answer without a move of the pieces', async (trickId) => {
  const { onAnswer } = await renderTrick(trickId, 4);
  await createTrickSpec(trickId).playItem(rendererDriver, true);
  expect(onAnswer).toHaveBeenCalledWith(expect.objectContaining({ correct: true }));
});

test('a hop and a step show the working but not the answer', async () => {
  const { operands } = await renderTrick('minus-9');
  await rendererDriver.tapElement('Hop down 10');
  await rendererDriver.tapElement('Step up 1');
  expect(await rendererDriver.listLabels()).toEqual(
    expect.arrayContaining([`Working: ${operands[0]} − 10 + 1`, "Your pet's pad: unknown"]),
  );
});

test('Undo returns the pet to its start', async () => {
  const { operands } = await renderTrick('plus-9');
  await rendererDriver.tapElement('Hop up 10');
  await rendererDriver.tapElement('Undo');
  expect(await rendererDriver.listLabels()).toContain(`Your pet's pad: ${operands[0]}`);
});

test('a drag between the rafts moves one counter', async () => {
  const { operands } = await renderTrick('make-10');
  await rendererDriver.dragElement(/^Bottom raft/, /^Top raft/);
  expect(await rendererDriver.listLabels()).toContain(`Working: ${operands[0] + 1} + ${operands[1] - 1}`);
});

test('a miss keeps the pet on the typed number until the child taps Next', async () => {
  const { operands } = await renderTrick('plus-9');
  await createTrickSpec('plus-9').playItem(rendererDriver, false);
  await advanceTime(3000);
  expect(screen.getByLabelText('Next')).toBeOnTheScreen();
  expect(await rendererDriver.listLabels()).toContain(`Your pet's pad: ${operands[0] + 11}`);
});

describe('from the tab', () => {
  const Stack = createNativeStackNavigator();

  async function openLesson() {
    const services = createTestServices();
    const store = createAppStore(services);
    store.dispatch(addExplorer('Mo', 'fox'));
    render(
      <ServicesContext value={services}>
        <Provider store={store}>
          <NavigationContainer>
            <Stack.Navigator
              screenOptions={{ headerShown: false }}
              screenLayout={({ children }) => <GameBoundary>{children}</GameBoundary>}
            >
              <Stack.Screen name="Tabs" component={TricksScreen} />
              <Stack.Screen name="TrickLesson" component={TrickLessonScreen} />
              <Stack.Screen name="TrickPractice" component={TrickPracticeScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </Provider>
      </ServicesContext>,
    );
    await pressButton(/^Plus 9,/);
    return { services, store };
  }

  test('a step of the explanation is spoken', async () => {
    const { services } = await openLesson();
    await pressButton('Next');
    expect(jest.mocked(services.speech.speakText).mock.lastCall[0]).toContain(
      'nine is just one less than ten',
    );
  });

  test('the explanation counts as play time', async () => {
    const { store } = await openLesson();
    await screen.findByLabelText('Next');
    await advanceTime(5000);
    const [{ countsByDevice }] = selectActiveExplorer(store.getState()).dailyPlay;
    expect(Object.values(countsByDevice)).toMatchObject([{ activeSeconds: 5 }]);
  });

  test('the explanation leads into a trick session', async () => {
    const { store } = await openLesson();
    for (const label of [...Array(5).fill('Next'), 'Play']) await pressButton(label);
    await screen.findByLabelText('Hint');
    expect(selectActiveExplorer(store.getState()).openSession.session).toMatchObject({
      mode: 'trick',
      trickId: 'plus-9',
    });
  });
});
