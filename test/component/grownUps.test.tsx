import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Switch, Text } from 'react-native';
import { Provider } from 'react-redux';
import { createSiblings } from '../../dev/scenarios/siblings';
import GrownUpsNavigator from '../../src/navigation/GrownUpsNavigator';
import { useOpenGate } from '../../src/screens/gate/GateContext';
import { ParentGate } from '../../src/screens/gate/ParentGate';
import { loadGateLock } from '../../src/services/gateLockStorage';
import { ServicesContext } from '../../src/services/ServicesContext';
import type { Services } from '../../src/services/types';
import { createAppStore } from '../../src/store/createStore';
import { explorerUpdated } from '../../src/store/familySlice';
import { createTestServices } from '../support/testServices';

const Stack = createNativeStackNavigator();

async function submitGateInput(input: string) {
  fireEvent.changeText(await screen.findByLabelText('Answer'), input);
  await act(async () => fireEvent.press(screen.getByLabelText('Continue')));
}

async function passGate() {
  const question = await screen.findByText(/= \?$/);
  const [left, right] = question.props.children.match(/\d+/g);
  await submitGateInput(String(left * right));
}

describe('ParentGate', () => {
  function TaskButton({ task }) {
    const gate = useOpenGate();
    return <Text onPress={() => gate.keepOpenDuring(task).catch(() => {})}>Start task</Text>;
  }

  function renderGate({ task = async () => {}, services = createTestServices() }) {
    jest.mocked(AppState.addEventListener).mockClear();
    render(
      <ServicesContext value={services}>
        <ParentGate onBack={jest.fn()}>
          <TaskButton task={task} />
        </ParentGate>
      </ServicesContext>,
    );
  }

  async function emitAppState(status) {
    await act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status)),
    );
  }

  test('stays open while the app is inactive', async () => {
    renderGate({});
    await passGate();
    await emitAppState('inactive');
    expect(screen.getByText('Start task')).toBeOnTheScreen();
  });

  test('stays open in the background while a keepOpenDuring task is pending', async () => {
    renderGate({ task: () => new Promise(() => {}) });
    await passGate();
    fireEvent.press(screen.getByText('Start task'));
    await emitAppState('background');
    expect(screen.getByText('Start task')).toBeOnTheScreen();
  });

  test('closes in the background after a keepOpenDuring task has rejected', async () => {
    renderGate({ task: () => Promise.reject(new Error('Cancelled')) });
    await passGate();
    await act(async () => fireEvent.press(screen.getByText('Start task')));
    await emitAppState('background');
    expect(screen.queryByText('Start task')).toBeNull();
  });

  test('locks after three failures when secure storage rejects every call', async () => {
    const rejectCall = () => Promise.reject(new Error('Keychain unavailable'));
    renderGate({
      services: createTestServices({ secureStorage: { getItem: rejectCall, setItem: rejectCall } }),
    });
    for (const input of ['1', '2', '3']) await submitGateInput(input);
    expect(screen.getByText('Try again in 60 seconds.')).toBeOnTheScreen();
  });

  test('announces a wrong answer to a screen reader', async () => {
    renderGate({});
    await submitGateInput('1');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Not quite. New question, 2 tries left.',
    );
  });

  describe('after the third failure', () => {
    const HOUR_MS = 3_600_000;
    let wallClockOffsetMs: number;
    let services: Services;

    async function reopenGate(nextServices: Services) {
      screen.unmount();
      renderGate({ services: nextServices });
      await act(async () => {});
    }

    const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

    beforeEach(async () => {
      wallClockOffsetMs = 0;
      services = createTestServices({
        clock: { getTime: () => Date.now() + wallClockOffsetMs, getMonotonicTime: () => performance.now() },
      });
      renderGate({ services });
      for (const input of ['1', '2', '3']) await submitGateInput(input);
    });

    test.each([HOUR_MS, -HOUR_MS])('a clock change of %i ms leaves the countdown alone', async (offsetMs) => {
      await advanceTime(10_000);
      wallClockOffsetMs = offsetMs;
      await advanceTime(10_000);
      expect(screen.getByText('Try again in 40 seconds.')).toBeOnTheScreen();
    });

    test('reopening the gate after the clock is set forward keeps the lock', async () => {
      wallClockOffsetMs = HOUR_MS;
      await reopenGate(services);
      expect(screen.getByText('Try again in 60 seconds.')).toBeOnTheScreen();
    });

    test('the stored lock ends in epoch milliseconds', async () => {
      const { lockedUntil } = await loadGateLock(services.secureStorage);
      expect(lockedUntil).toBe(Date.now() + 60_000);
    });

    test.each([
      [20_000, 40],
      [-HOUR_MS, 60],
    ])('a restart with the clock %i ms later leaves %i seconds', async (offsetMs, expectedSeconds) => {
      wallClockOffsetMs = offsetMs;
      // A new service object over the same stored values, as in a new process.
      await reopenGate({ ...services, secureStorage: { ...services.secureStorage } });
      expect(screen.getByText(`Try again in ${expectedSeconds} seconds.`)).toBeOnTheScreen();
    });
  });
});

describe('GrownUpsNavigator', () => {
  async function openNavigator({ children = [], params = undefined }) {
    const services = createTestServices();
    const store = createAppStore(services);
    const navigationRef = createNavigationContainerRef<any>();
    for (const { explorer } of children) store.dispatch(explorerUpdated(explorer));
    render(
      <ServicesContext value={services}>
        <Provider store={store}>
          <NavigationContainer ref={navigationRef}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="GrownUps" component={GrownUpsNavigator} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
        </Provider>
      </ServicesContext>,
    );
    await passGate();
    return navigationRef;
  }

  test('renders a full dashboard with the native components', async () => {
    await openNavigator({ children: createSiblings() });
    expect(await screen.findByText('Swapping the digits of a number')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Minutes played:/)).toBeOnTheScreen();
  });

  test('labels each switch with the prop that the native control reads', async () => {
    const navigationRef = await openNavigator({ children: createSiblings() });
    await act(async () => navigationRef.navigate('Settings'));
    const labels = screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Voice', 'Sound', 'Music']);
  });

  test('opens on Account without an explorer', async () => {
    const navigationRef = await openNavigator({ params: { destination: 'Account' } });
    expect(navigationRef.getCurrentRoute().name).toBe('Account');
  });

  test('renders Privacy without an explorer', async () => {
    const navigationRef = await openNavigator({ params: { destination: 'Account' } });
    await act(async () => navigationRef.navigate('Privacy'));
    expect(screen.getByText('The short version')).toBeOnTheScreen();
  });
});
