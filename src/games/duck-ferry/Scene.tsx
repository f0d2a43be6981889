import type { ReactNode } from 'react';
import { backdrop } from '../../assets/art/duck-ferry';
import { Burst } from '../kit/Burst';
import { SCENE_WIDTH } from '../kit/geometry';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import type { GameView, SceneProps } from '../types';
import { FlocksTask } from './FlocksTask';
import { LoadTask } from './LoadTask';
import type { OddEvenData, OddEvenMove } from './model';
import { NumeralsTask } from './NumeralsTask';
import { Party } from './Party';
import { SplitTask } from './SplitTask';
import { useRiverLayout } from './useRiverLayout';
import { LANDING_DELAY_MS } from './Voyage';

type Props = SceneProps<OddEvenData, OddEvenMove>;

/** The burst opens as the vessel slows down, and so ends with the play-out. */
const BURST_LEAD_MS = 200;

function Task(props: Props): ReactNode {
  const { data } = props.item;
  switch (data.task) {
    case 'flocks':
      return <FlocksTask {...props} data={data} />;
    case 'load':
      return <LoadTask {...props} data={data} />;
    case 'split':
      return <SplitTask {...props} data={data} />;
    case 'numerals':
      return <NumeralsTask {...props} data={data} />;
  }
}

function Scene(props: Props): ReactNode {
  const { itemIndex, phase, solvedCount } = props;
  const { farShoreY } = useRiverLayout();
  useDelayedSoundEffect(phase === 'right' ? 'sparkle' : null, LANDING_DELAY_MS);
  return (
    <>
      <Party solvedCount={solvedCount} farShoreY={farShoreY} />
      <Task key={itemIndex} {...props} />
      <Burst
        center={{ x: SCENE_WIDTH / 2, y: farShoreY - 30 }}
        size={220}
        delayMs={LANDING_DELAY_MS - BURST_LEAD_MS}
        isActive={phase === 'right'}
      />
    </>
  );
}

export const view: GameView<OddEvenData, OddEvenMove> = { Scene, backdrop, playOutMs: 1500 };
