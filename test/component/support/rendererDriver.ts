import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import safeAreaMock from 'react-native-safe-area-context/jest/mock';
import type { Point } from '../../../src/games/kit/geometry';
import { Stage } from '../../../src/games/kit/Stage';
import { computeStageLayout } from '../../../src/games/kit/stageLayout';
import { matchesLabel, type Label, type SceneDriver } from '../../games/gameSpec';

const CENTER = { x: 0.5, y: 0.5 };

const getLabel = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

function listLabelledElements() {
  return screen
    .getByLabelText('Play area')
    .findAll((node) => typeof node.type === 'string' && Boolean(getLabel(node)))
    .slice(1);
}

function findElement(label: Label) {
  const elements = listLabelledElements();
  const element = elements.find((node) => matchesLabel(label, getLabel(node)));
  if (!element)
    throw new Error(`No element matches label ${label}. Found: ${elements.map(getLabel).join(' | ')}`);
  return element;
}

function findGesture(element) {
  return element && (element.props.gesture ?? findGesture(element.parent));
}

/** The test renderer has no layout engine, so a position is the sum of absolute offsets and translations. */
function getScenePoint(element, fraction: Point): Point {
  const { width = 0, height = 0 } = StyleSheet.flatten(element.props.style) ?? {};
  const point = { x: width * fraction.x, y: height * fraction.y };
  for (let node = element; getLabel(node) !== 'Play area'; node = node.parent) {
    if (typeof node.type !== 'string') continue;
    const {
      left = 0,
      top = 0,
      transform = [],
    } = StyleSheet.flatten([node.props.style, node.props.jestAnimatedStyle?.value]);
    const { translateX = 0, translateY = 0 } = Object.assign({}, ...transform);
    point.x += left + translateX;
    point.y += top + translateY;
  }
  return point;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function performGesture(element, scenePoints: Point[], holdMs = 0) {
  if (findGesture(element).handlerName === 'TapGestureHandler') return performTap(findGesture(element));
  const { scale, left, top } = computeStageLayout(
    safeAreaMock.initialWindowMetrics.frame,
    safeAreaMock.initialWindowMetrics.insets,
  );
  const { sceneTop } = screen.UNSAFE_getByType(Stage).props;
  const emitTouch = (handlerName: string, { x, y }: Point) =>
    act(async () => {
      const touches = [{ absoluteX: left + x * scale, absoluteY: top + (sceneTop + y) * scale }];
      const { config, handlers } = findGesture(element);
      if (config.enabled !== false)
        handlers[handlerName](
          { numberOfTouches: 1, allTouches: touches, changedTouches: touches },
          { end: () => {} },
        );
      await jest.advanceTimersByTimeAsync(0);
    });
  await emitTouch('onTouchesDown', scenePoints[0]);
  for (const point of scenePoints.slice(1)) await emitTouch('onTouchesMove', point);
  for (let heldMs = 0; heldMs < holdMs; heldMs += 50) await advanceTime(50);
  await emitTouch('onTouchesUp', scenePoints.at(-1));
  await advanceTime(1);
}

async function performTap({ config, handlers }) {
  if (config.enabled === false) return;
  await act(async () => {
    handlers.onBegin({});
    handlers.onFinalize({}, true);
    await jest.advanceTimersByTimeAsync(0);
  });
}

export const rendererDriver: SceneDriver = {
  readQuestion: async () => screen.UNSAFE_getAllByProps({ role: 'heading', isBold: true })[0].props.text,
  listLabels: async () => listLabelledElements().map(getLabel),
  tapElement: async (label) => {
    const element = findElement(label);
    await performGesture(element, [getScenePoint(element, CENTER)]);
    await advanceTime(1);
  },
  dragElement: (label, targetLabel) => {
    const element = findElement(label);
    return performGesture(element, [
      getScenePoint(element, CENTER),
      getScenePoint(findElement(targetLabel), CENTER),
    ]);
  },
  touchPath: (label, path, holdMs) => {
    const element = findElement(label);
    return performGesture(
      element,
      path.map((fraction) => getScenePoint(element, fraction)),
      holdMs,
    );
  },
  advanceTime,
};
