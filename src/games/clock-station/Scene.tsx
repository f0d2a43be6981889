import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { backdrop, backpack, ball, moon, pancakes, spaghetti, sunrise } from '../../assets/art/clock-station';
import { Picture } from '../../components/Picture';
import { palette, radii, shadows } from '../../styles/theme';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { getCenter, MESSAGE_CLEARANCE } from '../kit/geometry';
import { SceneButton } from '../kit/SceneButton';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Buzzer } from './Buzzer';
import { Clock } from './Clock';
import { DigitalBoard } from './DigitalBoard';
import { HandControls } from './HandControls';
import { getClockFrame, getConsoleFrame } from './layout';
import type { DailyEvent, TimeData, TimeMove } from './model';
import { formatTime } from './time';
import { Train } from './Train';

const EVENT_PICTURES: Record<DailyEvent['id'], number> = {
  sunrise,
  breakfast: pancakes,
  school: backpack,
  soccer: ball,
  dinner: spaghetti,
  bedtime: moon,
};
const EVENT_FRAME = { x: 6, y: MESSAGE_CLEARANCE + 2, width: 64, height: 64 };
const SIGN_HEIGHT = 46;
const BUTTON_HEIGHT = 64;

function Scene({
  item,
  itemIndex,
  move,
  phase,
  focus,
  solvedCount,
  onChange,
  onCommit,
}: SceneProps<TimeData, TimeMove>): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const { task, targetTime, startTime, event } = item.data;
  const time = move.time ?? startTime;
  const isRevealed = phase === 'right' || phase === 'wrong' || phase === 'solution';
  const commitColumn = { ...getConsoleFrame(sceneHeight), x: 244, width: 110 };
  const buttonHeight = task === 'set' ? BUTTON_HEIGHT : commitColumn.height;
  const changeTime = (newTime: number): void => {
    playEffect('tap');
    onChange({ ...move, time: newTime });
  };

  useEffect(() => {
    if (phase === 'right') playEffect('whistle');
    if (phase === 'timed-out') playEffect('buzzer');
  }, [phase, playEffect]);

  return (
    <>
      <Clock
        key={`clock/${itemIndex}`}
        time={task === 'read' ? targetTime : time}
        areMinutesShown={item.hasSupport || phase === 'solution'}
        durationMs={phase === 'solution' ? 1400 : 160}
        focus={focus}
      />
      {event && (
        <Box frame={EVENT_FRAME} style={styles.eventPoster}>
          <Picture source={EVENT_PICTURES[event.id]} size={50} />
        </Box>
      )}
      <Buzzer />
      <Train key={`train/${itemIndex}`} passengerCount={solvedCount} />
      {task === 'set' ? (
        <>
          <HandControls time={time} onChange={changeTime} />
          <AnswerSign
            frame={{ ...commitColumn, height: SIGN_HEIGHT }}
            text={isRevealed || item.level === 1 ? formatTime(time) : ''}
            fontSize={23}
          />
        </>
      ) : (
        <DigitalBoard
          time={time}
          period={move.period}
          hasPeriodButtons={event !== null}
          focus={focus}
          onChangeTime={changeTime}
          onChangePeriod={(period) => onChange({ ...move, period })}
        />
      )}
      <SceneButton
        label="Go!"
        icon="train"
        soundEffect={null}
        frame={{
          ...commitColumn,
          y: commitColumn.y + commitColumn.height - buttonHeight,
          height: buttonHeight,
        }}
        onPress={() => onCommit(move)}
      />
      <Burst center={getCenter(getClockFrame(sceneHeight))} size={320} isActive={phase === 'right'} />
    </>
  );
}

const styles = StyleSheet.create({
  eventPoster: {
    borderRadius: radii.medium,
    borderWidth: 3,
    borderColor: palette.cream,
    backgroundColor: '#2F6F73',
    boxShadow: shadows.soft,
  },
});

export const view: GameView<TimeData, TimeMove> = { Scene, backdrop, playOutMs: 1450 };
