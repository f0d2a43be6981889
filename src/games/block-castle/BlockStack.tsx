import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedView } from '../../components/AnimatedView';
import { palette } from '../../styles/theme';
import type { Place } from '../kit/baseTen';
import { BaseTenBlock } from '../kit/BaseTenBlock';
import { computeStackLayout } from './stackLayout';

interface BlockStackProps {
  place: Place;
  count: number;
  width: number;
}

export function BlockStack({ place, count, width }: BlockStackProps): ReactNode {
  const { unitSize, offsets } = computeStackLayout(place, count, width);
  return offsets.map((offset, index) => (
    <AnimatedView
      key={index}
      animation="popIn"
      style={[styles.block, offset, place === 'hundreds' && styles.flat]}
    >
      <BaseTenBlock place={place} unitSize={unitSize} />
    </AnimatedView>
  ));
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  // The outline separates flats that overlap.
  flat: { borderRadius: 2, boxShadow: `0 0 0 2px ${palette.white}` },
});
