import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as art from '../../assets/art/story-stage';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { palette } from '../../styles/theme';
import { listPileCells } from './layout';
import type { StoryData } from './model';
import type { PropId } from './vocabulary';

export const PILE_SIZE = { width: 108, height: 88 };
const PROP_IMAGES: Record<PropId, number> = art;
const CELL_PITCH = PILE_SIZE.width / 5;
const PROP_SIZE = 19;
/** A story with a larger amount packs the tens of every pile in crates, so that piles stay comparable. */
const MAX_LOOSE_COUNT = 20;
const STRIP = { maxWidth: 140, height: 30 };

interface PileProps {
  data: StoryData;
  /** Null draws a closed mystery box. */
  amount: number | null;
  /** How long props that are added wait before they appear. */
  delayMs?: number;
}

/** An amount of the story's props, or a strip of that length, standing on the bottom of its parent. */
export function Pile({ data: { propId, quantities }, amount, delayMs }: PileProps): ReactNode {
  if (amount === null) return <Picture source={art.mysteryBox} size={60} style={styles.standing} />;
  const largestAmount = Math.max(...quantities.map(({ value }) => value));
  if (propId === null) {
    return (
      <View
        style={[
          styles.standing,
          styles.strip,
          { width: Math.min(STRIP.maxWidth, (amount / largestAmount) * PILE_SIZE.width) },
        ]}
      >
        <Picture source={art.strip} style={styles.stripPattern} />
      </View>
    );
  }
  const hasCrates = Math.max(amount, largestAmount) > MAX_LOOSE_COUNT;
  return listPileCells(amount, hasCrates).map(({ value, column, row }) => (
    <AnimatedView
      key={`${value}/${row}/${column}`}
      animation="popIn"
      delayMs={delayMs}
      style={[
        styles.cell,
        value === 1 && styles.looseCell,
        { left: column * CELL_PITCH, bottom: 1 + row * CELL_PITCH },
      ]}
    >
      <Picture
        source={value === 10 ? art.crate : PROP_IMAGES[propId]}
        size={value === 10 ? CELL_PITCH : PROP_SIZE}
      />
    </AnimatedView>
  ));
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    width: CELL_PITCH,
    height: CELL_PITCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A plain ground keeps the props countable in front of the scenery.
  looseCell: { borderRadius: 6, borderWidth: 1, borderColor: palette.mist, backgroundColor: palette.white },
  standing: { position: 'absolute', bottom: 1 },
  strip: { overflow: 'hidden', borderRadius: 3, boxShadow: '0 0 0 1.5px #0B6472' },
  stripPattern: { width: STRIP.maxWidth, height: STRIP.height },
});
