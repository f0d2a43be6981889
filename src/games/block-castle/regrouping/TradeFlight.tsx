import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PLACE_VALUES, type Place } from '../../kit/baseTen';
import { BaseTenBlock } from '../../kit/BaseTenBlock';
import type { Frame } from '../../kit/geometry';
import { useSceneLayout } from '../../kit/Stage';
import { Tween } from '../../kit/Tween';
import { getBayFrame, STACK_HEIGHT } from '../layout';

interface TradeFlightProps {
  places: Place[];
  source: Place;
  target: Place;
}

/** On mount, flies the traded block from its old bay to its new one. */
export function TradeFlight({ places, source, target }: TradeFlightProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const getStackFrame = (place: Place): Frame => ({
    ...getBayFrame(places.indexOf(place), places.length, sceneHeight),
    height: STACK_HEIGHT,
  });
  return (
    <Tween
      frame={getStackFrame(target)}
      opacity={0}
      from={{ x: getStackFrame(source).x, opacity: 1, scale: 1.3 }}
      durationMs={550}
      easing="accelerate"
      style={styles.flight}
    >
      <BaseTenBlock place={PLACE_VALUES[source] > PLACE_VALUES[target] ? source : target} unitSize={8} />
    </Tween>
  );
}

const styles = StyleSheet.create({ flight: { pointerEvents: 'none' } });
