import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { crate } from '../../assets/art/block-castle';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { palette, radii } from '../../styles/theme';
import { BLOCK_NAMES, type Place } from '../kit/baseTen';
import { BaseTenBlock } from '../kit/BaseTenBlock';
import { Box } from '../kit/Box';
import { Draggable } from '../kit/Draggable';
import type { Frame, Point } from '../kit/geometry';
import { SceneButton } from '../kit/SceneButton';
import { SceneText } from '../kit/SceneText';
import { useSoundEffect } from '../kit/useSoundEffect';

const UNIT_SIZES: Record<Place, number> = { hundreds: 4.4, tens: 5.2, ones: 11 };
const REMOVE_BUTTON_WIDTH = 48;

export function getCrateFrame({ x, y, width, height }: Frame): Frame {
  return { x, y: y + height + 8, width: width - REMOVE_BUTTON_WIDTH, height: 66 };
}

interface SupplyCrateProps {
  place: Place;
  bayFrame: Frame;
  /** Undefined when the supply is unlimited. */
  remainingCount?: number;
  canRemove: boolean;
  onAdd(): void;
  onRemove(): void;
}

/** The crate under a bay: tap its block or fling it upwards to add one; the minus button takes one back. */
export function SupplyCrate({
  place,
  bayFrame,
  remainingCount,
  canRemove,
  onAdd,
  onRemove,
}: SupplyCrateProps): ReactNode {
  const playEffect = useSoundEffect();
  const frame = getCrateFrame(bayFrame);
  const addBlock = (): void => {
    playEffect('pop');
    onAdd();
  };
  const handleDrop = ({ y }: Point): boolean => {
    const isOverSite = y > 0 && y < frame.y;
    if (isOverSite) addBlock();
    return isOverSite;
  };
  return (
    <>
      <Box frame={frame}>
        <Picture source={crate} contentFit="fill" style={StyleSheet.absoluteFill} />
        <View style={styles.badge}>
          {remainingCount === undefined ? (
            <Icon name="add" color={palette.ink} size={18} />
          ) : (
            <SceneText size={15}>{remainingCount}</SceneText>
          )}
        </View>
      </Box>
      <Draggable
        label={`Add a ${BLOCK_NAMES[place]}`}
        frame={frame}
        disabled={remainingCount === 0}
        onTap={addBlock}
        onDrop={handleDrop}
      >
        {remainingCount !== 0 && <BaseTenBlock place={place} unitSize={UNIT_SIZES[place]} />}
      </Draggable>
      <SceneButton
        label={`Take away a ${BLOCK_NAMES[place]}`}
        icon="remove"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        disabled={!canRemove}
        frame={{ x: frame.x + frame.width, y: frame.y + 7, width: REMOVE_BUTTON_WIDTH, height: 52 }}
        style={styles.removeButton}
        onPress={onRemove}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -8,
    left: -5,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.gold,
  },
  removeButton: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
