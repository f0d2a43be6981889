import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { net } from '../../assets/art/critter-count';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { createRange, getElement } from '../../engine/arrays';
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

interface FreeCritterProps extends Omit<MeadowProps, 'move'> {
  critterIndex: number;
  seconds: DerivedValue<number>;
  isInNet: boolean;
  /** Receives `critterIndex` when a finger lands, and null when it lifts. */
  onTouchChange(critterIndex: number | null): void;
}

function FreeCritter({
  data,
  frame,
  critterIndex,
  seconds,
  isInNet,
  onTouchChange,
  onTap,
  onDrop,
}: FreeCritterProps): ReactNode {
  const { species } = getElement(data.columns, getElement(data.critters, critterIndex).columnIndex);
  return (
    <Roamer
      label={`${isInNet ? 'Caught' : 'Roaming'} ${species}`}
      route={createRoute(critterIndex, data.critters.length, frame)}
      seconds={seconds}
      onHoldChange={(isTouched) => onTouchChange(isTouched ? critterIndex : null)}
      onTap={() => onTap(critterIndex)}
      onDrop={(point) => onDrop(critterIndex, point)}
    >
      {isInNet && (
        <AnimatedView animation="popIn" style={styles.net}>
          <Picture source={net} size={108} />
        </AnimatedView>
      )}
      <Picture source={SPECIES_ART[species].picture} size={62} />
    </Roamer>
  );
}

/** A held worm lies on the ruler, while any other held critter roams on in the net. */
function listFreeIndices(data: GraphData, { caughtCritters, heldCritterIndex }: GraphMove): number[] {
  const absentIndices = [...caughtCritters.flat(), data.graphType === 'line-plot' ? heldCritterIndex : null];
  return createRange(data.critters.length).filter((index) => !absentIndices.includes(index));
}

/** The critters that are still free. They freeze while one is touched, so that it stays under the finger. */
export function Meadow({ data, move, frame, onTap, onDrop }: MeadowProps): ReactNode {
  const handleTap = useLatestCallback(onTap);
  const handleDrop = useLatestCallback(onDrop);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const freeIndices = listFreeIndices(data, move);
  const isTouched = touchedIndex !== null && freeIndices.includes(touchedIndex);
  const seconds = useRoamingSeconds(freeIndices.length > 0 && !isTouched);

  return freeIndices.map((critterIndex) => (
    <FreeCritter
      key={critterIndex}
      data={data}
      frame={frame}
      critterIndex={critterIndex}
      seconds={seconds}
      isInNet={critterIndex === move.heldCritterIndex}
      onTouchChange={setTouchedIndex}
      onTap={handleTap}
      onDrop={handleDrop}
    />
  ));
}

// Centres the net's hoop on the critter.
const styles = StyleSheet.create({ net: { position: 'absolute', left: -38, top: -8 } });
