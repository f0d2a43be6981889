import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { wagon } from '../../../assets/art/block-castle';
import { AnimatedView } from '../../../components/AnimatedView';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { createRange, getElement } from '../../../engine/arrays';
import { palette, radii } from '../../../styles/theme';
import { formatBlockCount, PLACE_VALUES, type Place } from '../../kit/baseTen';
import { BaseTenBlock, getBlockSize } from '../../kit/BaseTenBlock';
import { Box } from '../../kit/Box';
import { Draggable } from '../../kit/Draggable';
import { getCenter, getFrameStyle, type Frame, type Point } from '../../kit/geometry';
import { SceneText } from '../../kit/SceneText';
import type { RegroupingData, RegroupingMove } from './model';
import { listColumnDigits, listPendingCounts } from './site';

const WAGON_SIZE = { width: 108, height: 80 };
const BODY_FRAME = { x: 0, y: 40, width: 108, height: 40 };
const CARGO_WIDTH = 96;
const UNIT_SIZES: Record<Place, number> = { hundreds: 3.8, tens: 3.8, ones: 9 };

export function getWagonFrame(bayFrame: Frame): Frame {
  return {
    x: getCenter(bayFrame).x - WAGON_SIZE.width / 2,
    y: bayFrame.y + bayFrame.height + 4,
    ...WAGON_SIZE,
  };
}

function Cargo({ place, count }: { place: Place; count: number }): ReactNode {
  const { width } = getBlockSize(place, UNIT_SIZES[place]);
  const columnCount = place === 'ones' ? Math.min(5, count) : count;
  const pitch = Math.min(width + 6.5, (CARGO_WIDTH - width) / Math.max(1, columnCount - 1));
  const firstLeft = (WAGON_SIZE.width - width - (columnCount - 1) * pitch) / 2;
  return createRange(count).map((index) => (
    <View
      key={index}
      style={{
        position: 'absolute',
        left: firstLeft + (index % columnCount) * pitch,
        bottom: BODY_FRAME.height + Math.floor(index / columnCount) * 16,
        boxShadow: place === 'hundreds' ? `0 0 0 1.5px ${palette.white}` : undefined,
        // A rod this short would be too thin to see.
        transform: [{ scaleX: place === 'tens' ? 1.8 : 1 }],
      }}
    >
      <BaseTenBlock place={place} unitSize={UNIT_SIZES[place]} />
    </View>
  ));
}

interface WagonProps {
  data: RegroupingData;
  move: RegroupingMove;
  place: Place;
  bayFrame: Frame;
  onTransfer(): void;
}

/** Tap it or drag it up to the site. In a sum it unloads its blocks; in a difference it collects them. */
export function Wagon({ data, move, place, bayFrame, onTransfer }: WagonProps): ReactNode {
  const loadDigits = listColumnDigits(data, place).slice(1);
  if (loadDigits.every((digit) => digit === 0)) return null;

  const frame = getWagonFrame(bayFrame);
  const isAdding = data.operator === '+';
  const [nextCount = 0, ...queuedCounts] = listPendingCounts(move, place);
  const isDone = nextCount === 0;
  const action = `${isAdding ? 'Add' : 'Take away'} ${formatBlockCount(nextCount, place)}`;
  const handleDrop = ({ y }: Point): boolean => {
    const isOverSite = y > 0 && y < frame.y;
    if (isOverSite) onTransfer();
    // The wagon always rolls back to its parking spot.
    return false;
  };
  return (
    <Draggable
      label={isDone ? `The ${place} wagon is done` : action}
      frame={frame}
      disabled={isDone}
      onTap={onTransfer}
      onDrop={handleDrop}
    >
      <AnimatedView
        key={`${queuedCounts.length}/${isDone}`}
        animation={move.blockedPlace === place ? 'wobble' : 'popIn'}
        style={StyleSheet.absoluteFill}
      >
        <View style={[StyleSheet.absoluteFill, !isAdding && !isDone && styles.ordered]}>
          <Cargo place={place} count={isAdding ? nextCount : getElement(loadDigits, 0)} />
        </View>
        <Picture source={wagon} style={getFrameStyle(BODY_FRAME)} />
        <Box frame={{ ...BODY_FRAME, height: 34 }}>
          {isDone ? (
            <Icon name="checkmark-sharp" color={palette.rightEdge} />
          ) : (
            <SceneText size={22}>{`${data.operator}${nextCount * PLACE_VALUES[place]}`}</SceneText>
          )}
        </Box>
        {queuedCounts.length > 0 && (
          <Box frame={{ x: 10, y: 70, width: 88, height: 19 }} style={styles.queueBadge}>
            <SceneText
              font="heading"
              size={15}
            >{`then ${queuedCounts.map((count) => count * PLACE_VALUES[place]).join(', ')}`}</SceneText>
          </Box>
        )}
      </AnimatedView>
    </Draggable>
  );
}

const styles = StyleSheet.create({
  ordered: { opacity: 0.5 },
  queueBadge: { borderRadius: radii.pill, backgroundColor: palette.gold },
});
