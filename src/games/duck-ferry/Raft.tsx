import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lifeRing, raft, raftSeats } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { createRange } from '../../engine/arrays';
import { formatCount } from '../../engine/words';
import { Box } from '../kit/Box';
import { DragArea } from '../kit/DragArea';
import { clampValue, getFrameStyle, type Point } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { RiverLayout } from './layout';
import { MAX_RAFT_SEATS } from './model';
import { getRaftFrame, getSeatCountAtPoint, RAFT_ROW_COUNT, SEAT_SIZE, SEATS_PER_ROW } from './raftLayout';

interface RaftProps {
  river: RiverLayout;
  raftIndex: number;
  seatCount: number;
}

/** Each row of seats is one image, cropped to the seats that are in use. */
export function Raft({ river, raftIndex, seatCount }: RaftProps): ReactNode {
  const frame = getRaftFrame(river, raftIndex);
  return (
    <>
      <Picture source={raft} style={getFrameStyle(frame)} />
      {createRange(RAFT_ROW_COUNT).map((row) => (
        <Box
          key={row}
          frame={{
            x: frame.x,
            y: frame.y + row * SEAT_SIZE.height,
            width: clampValue(seatCount - row * SEATS_PER_ROW, 0, SEATS_PER_ROW) * SEAT_SIZE.width,
            height: SEAT_SIZE.height,
          }}
          style={styles.seatRow}
        >
          <Picture source={raftSeats} style={{ width: frame.width, height: SEAT_SIZE.height }} />
        </Box>
      ))}
      <Box frame={{ x: frame.x + frame.width - 3, y: frame.y + raftIndex * 48, width: 44, height: 44 }}>
        <Picture source={lifeRing} style={StyleSheet.absoluteFill} />
        <SceneText size={21}>{seatCount}</SceneText>
      </Box>
    </>
  );
}

export function RaftSlider({
  river,
  raftIndex,
  seatCount,
  onResize,
}: RaftProps & { onResize(seatCount: number): void }): ReactNode {
  const playEffect = useSoundEffect();
  const frame = getRaftFrame(river, raftIndex);
  const resizeRaft = (nextCount: number): void => {
    if (nextCount === seatCount) return;
    playEffect(nextCount > seatCount ? 'pop' : 'undo');
    onResize(nextCount);
  };
  const resizeToPoint = (point: Point): void => resizeRaft(getSeatCountAtPoint(frame, point));
  return (
    <DragArea
      label={`${raftIndex === 0 ? 'Top' : 'Bottom'} raft: ${formatCount(seatCount, 'seat')}`}
      frame={frame}
      onPress={resizeToPoint}
      onMove={resizeToPoint}
      onAdjust={(direction) => resizeRaft(clampValue(seatCount + direction, 0, MAX_RAFT_SEATS))}
    />
  );
}

const styles = StyleSheet.create({ seatRow: { overflow: 'hidden', alignItems: 'flex-start' } });
