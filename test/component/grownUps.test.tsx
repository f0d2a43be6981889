import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { Provider } from 'react-redux';
import { createSiblings } from '../../dev/scenarios/siblings';
import GrownUpsNavigator from '../../src/navigation/GrownUpsNavigator';
import { useOpenGate } from '../../src/screens/gate/GateContext';
import { ParentGate } from '../../src/screens/gate/ParentGate';
import { ServicesContext } from '../../src/services/ServicesContext';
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
    expect(screen.getByLabelText(/^Minutes played:/)).toBeOnTheScreen();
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
