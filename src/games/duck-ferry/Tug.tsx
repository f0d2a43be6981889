import type { ReactNode } from 'react';
import { tug } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { getFrameStyle, type Point } from '../kit/geometry';
import { Captain } from './Captain';

/** The captain's tug, with the middle of its deck at (`x`, `y`) and its tow ropes trailing to the left. */
export function Tug({ x, y }: Point): ReactNode {
  return (
    <>
      <Captain x={x} y={y} />
      <Picture source={tug} style={getFrameStyle({ x: x - 74, y: y - 52, width: 122, height: 90 })} />
    </>
  );
}
