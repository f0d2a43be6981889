import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { net } from '../../assets/art/critter-count';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import type { Frame, Point } from '../kit/geometry';
import type { GraphData, GraphMove } from './model';
import { Roamer, useRoamingSeconds } from './Roamer';
import { createRoute } from './roaming';
import { SPECIES_ART } from './species';

interface MeadowProps {
  data: GraphData;
  move: GraphMove;
  frame: Frame;
  onTap(critterIndex: number): void;
  onDrop(critterIndex: number, point: Point): boolean;
}

/** The critters that are still free. They freeze while one is touched, so that it stays under the finger. */
export function Meadow({ data, move, frame, onTap, onDrop }: MeadowProps): ReactNode {
  // A caught critter unmounts before its touch ends, so a touch counts only while `move` is unchanged.
  const [touchedMove, setTouchedMove] = useState<GraphMove | null>(null);
  const caughtIndices = move.caughtCritters.flat();
  const seconds = useRoamingSeconds(touchedMove !== move && caughtIndices.length < data.critters.length);

  return data.critters.map(({ columnIndex }, index) => {
    const { species } = getElement(data.columns, columnIndex);
    const isHeld = index === move.heldCritterIndex;
    const isOnRuler = isHeld && data.graphType === 'line-plot';
    if (isOnRuler || caughtIndices.includes(index)) return null;
    return (
      <Roamer
        key={index}
        label={`${isHeld ? 'Caught' : 'Roaming'} ${species}`}
        route={createRoute(index, data.critters.length, frame)}
        seconds={seconds}
        onTouchChange={(isTouched) => setTouchedMove(isTouched ? move : null)}
        onTap={() => onTap(index)}
        onDrop={(point) => onDrop(index, point)}
      >
        {isHeld && (
          <AnimatedView animation="popIn" style={styles.net}>
            <Picture source={net} size={108} />
          </AnimatedView>
        )}
        <Picture source={SPECIES_ART[species].picture} size={62} />
      </Roamer>
    );
  });
}

// Centres the net's hoop on the critter.
const styles = StyleSheet.create({ net: { position: 'absolute', left: -38, top: -8 } });
