import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { star } from '../assets/art/common';
import { createRange } from '../engine/arrays';
import { palette } from '../styles/theme';
import { Icon } from './Icon';
import { Picture } from './Picture';

const MAX_STARS = 3;

export function Stars({ count, size }: { count: number; size: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`${count} of ${MAX_STARS} stars`} style={styles.row}>
      {createRange(MAX_STARS).map((index) =>
        index < count ? (
          <Picture key={index} source={star} size={size} />
        ) : (
          <Icon key={index} name="star-outline" color={palette.slate} size={size * 0.9} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
