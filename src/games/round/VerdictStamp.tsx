import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { palette, radii } from '../../styles/theme';
import type { RoundModel } from './roundModel';

const STAMPS = {
  right: { label: 'Right!', icon: 'checkmark-sharp', backgroundColor: palette.right },
  wrong: { label: 'Not yet', icon: 'refresh', backgroundColor: palette.gold },
} as const;

/** A tick or a try-again mark on the question card. It subscribes by itself, so it paints in the frame after a commit. */
export function VerdictStamp({ model }: { model: RoundModel<unknown, unknown> }): ReactNode {
  const phase = useSyncExternalStore(model.subscribe, () => model.getState().phase);
  if (phase !== 'right' && phase !== 'wrong') return null;
  const { label, icon, backgroundColor } = STAMPS[phase];
  return (
    <View accessible role="img" aria-label={label} style={[styles.stamp, { backgroundColor }]}>
      <Icon name={icon} color={palette.ink} size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: -6,
    left: 2,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.white,
  },
});
