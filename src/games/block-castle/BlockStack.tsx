import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { balloon } from '../../assets/art/block-castle';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { palette } from '../../styles/theme';
import type { Place } from '../kit/baseTen';
import { BaseTenBlock, getBlockSize } from '../kit/BaseTenBlock';
import { computeStackLayout } from './stackLayout';

const BALLOON_SIZE = 84;

interface BlockStackProps {
  place: Place;
  count: number;
  width: number;
  /** Ties a balloon to the last block. */
  hasBalloon: boolean;
}

export function BlockStack({ place, count, width, hasBalloon }: BlockStackProps): ReactNode {
  const { unitSize, offsets } = computeStackLayout(place, count, width);
  const blockSize = getBlockSize(place, unitSize);
  const balloonOffset = { left: (blockSize.width - BALLOON_SIZE) / 2, top: 6 - BALLOON_SIZE };
  return offsets.map((offset, index) => (
    <AnimatedView
      key={index}
      animation="dropIn"
      style={[styles.block, offset, place === 'hundreds' && styles.flat]}
    >
      <BaseTenBlock place={place} unitSize={unitSize} />
      {hasBalloon && index === count - 1 && (
        <Picture source={balloon} size={BALLOON_SIZE} style={[styles.block, balloonOffset]} />
      )}
    </AnimatedView>
  ));
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  // The outline separates flats that overlap.
  flat: { borderRadius: 2, boxShadow: `0 0 0 2px ${palette.white}` },
});
