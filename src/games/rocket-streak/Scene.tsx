import { useState, type ReactNode } from 'react';
import { backdrop } from '../../assets/art/rocket-streak';
import { MESSAGE_CLEARANCE } from '../kit/geometry';
import { SCENE_KEYPAD_HEIGHT } from '../kit/SceneKeypad';
import { useSceneLayout } from '../kit/Stage';
import type { GameView, SceneProps } from '../types';
import { AsteroidRun } from './AsteroidRun';
import { FlightLog } from './FlightLog';
import { GateRun } from './GateRun';
import type { TimesTablesData, TimesTablesMove } from './model';
import { ROCKET_HEIGHT } from './Rocket';
import { StarChart } from './StarChart';
import { Starfield } from './Starfield';

/** Height of the Boost button's row. */
const DASHBOARD_HEIGHT = 96;

function Scene(props: SceneProps<TimesTablesData, TimesTablesMove>): ReactNode {
  const { item, itemIndex, phase, focus, solvedCount } = props;
  const { sceneHeight } = useSceneLayout();
  const [lastMissIndex, setLastMissIndex] = useState(-1);
  const isFirstTry = lastMissIndex !== itemIndex;
  if (isFirstTry && (phase === 'wrong' || phase === 'timed-out')) setLastMissIndex(itemIndex);
  const lastAnsweredIndex = phase === 'right' ? itemIndex : itemIndex - 1;
  // A lesson advances `itemIndex` without answers, so `solvedCount` bounds the streak.
  const streakCount = isFirstTry ? Math.min(solvedCount, lastAnsweredIndex - lastMissIndex) : 0;

  const isKeyed = item.data.gates.length === 0;
  const Run = isKeyed ? AsteroidRun : GateRun;
  const noseY = sceneHeight - (isKeyed ? SCENE_KEYPAD_HEIGHT : DASHBOARD_HEIGHT) - ROCKET_HEIGHT;
  return (
    <>
      <Starfield streakCount={streakCount} />
      <FlightLog solvedCount={solvedCount} streakCount={streakCount} />
      <Run {...props} noseY={noseY} streakCount={streakCount} />
      {focus !== undefined && (
        <StarChart
          frame={{ x: 8, y: MESSAGE_CLEARANCE, width: 344, height: noseY - MESSAGE_CLEARANCE }}
          litRowCount={Number(focus)}
          {...item.data.chart}
        />
      )}
    </>
  );
}

export const view: GameView<TimesTablesData, TimesTablesMove> = { Scene, backdrop };
