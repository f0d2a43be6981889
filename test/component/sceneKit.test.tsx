import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { GAME_TABLE } from '../../src/games/gameTable';
import { GuideHand } from '../../src/games/kit/GuideHand';
import { TapTarget } from '../../src/games/kit/TapTarget';
import { Tween } from '../../src/games/kit/Tween';
import { createEchoRules } from '../support/echoRules';
import { advanceTime, rendererDriver } from './support/rendererDriver';
import { renderRound } from './support/renderRound';

const FRAME = { x: 0, y: 0, width: 64, height: 64 };
const HIDING_MOVE = 99;

function renderScene(Scene) {
  return renderRound({ rules: createEchoRules(10), view: { Scene, backdrop: 1 } });
}

function renderGuideScene(isGuideVisible) {
  return renderScene(({ move, onChange }) => (
    <>
      <TapTarget label="Control" frame={FRAME} onPress={() => onChange(HIDING_MOVE)} />
      <GuideHand controlId="test/control" from={FRAME} isVisible={isGuideVisible(move)} />
    </>
  ));
}

test('a GuideHand is marked as seen by the input that hides it', async () => {
  const { onControlSeen } = await renderGuideScene((move) => move !== HIDING_MOVE);
  await rendererDriver.tapElement('Control');
  expect(jest.mocked(onControlSeen).mock.calls).toEqual([['test/control']]);
});

test('a GuideHand is not marked as seen by the input that reveals it', async () => {
  const { onControlSeen } = await renderGuideScene((move) => move === HIDING_MOVE);
  await rendererDriver.tapElement('Control');
  expect(onControlSeen).not.toHaveBeenCalled();
});

test('a Tween formats a tiny rotation without exponent notation', async () => {
  await renderScene(() => <Tween frame={FRAME} rotation={1e-15} />);
  expect(JSON.stringify(screen.toJSON())).toContain('"rotate":"0.00deg"');
});

test('a Conveyor resumes after a drop unmounts the held piece', async () => {
  await renderRound(await GAME_TABLE.shapes.loadGame());
  const { distance } = screen.UNSAFE_getByProps({ slotIndex: 0 }).props;
  await rendererDriver.dragElement(/^Shape 1/, /^Bin/);
  const distanceAtDrop = distance.get();

  await advanceTime(500);

  expect(screen.queryByLabelText(/^Shape 1/)).toBeNull();
  expect(distance.get()).toBeGreaterThan(distanceAtDrop);
});

test('a TapTarget ignores a press that is cancelled', async () => {
  const onPress = jest.fn();
  await renderScene(() => <TapTarget label="Control" frame={FRAME} onPress={onPress} />);
  const { handlers } = screen.UNSAFE_getByType(GestureDetector).props.gesture;

  handlers.onBegin({});
  handlers.onFinalize({}, false);
  await advanceTime(1);

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  { disabled: false, callCount: 1 },
  { disabled: true, callCount: 0 },
])(
  'a screen reader activates a TapTarget $callCount times when disabled is $disabled',
  async ({ disabled, callCount }) => {
    const onPress = jest.fn();
    await renderScene(() => (
      <TapTarget label="Control" frame={FRAME} disabled={disabled} onPress={onPress} />
    ));

    screen.getByLabelText('Control').props.onAccessibilityAction({ nativeEvent: { actionName: 'activate' } });

    expect(onPress).toHaveBeenCalledTimes(callCount);
  },
);
