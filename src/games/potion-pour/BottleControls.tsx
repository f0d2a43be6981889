import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../engine/words';
import { palette, radii } from '../../styles/theme';
import { Draggable } from '../kit/Draggable';
import { containsPoint, getCenter, type Frame, type Point } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import { Bottle } from './Bottle';
import { MAX_BOTTLE_COUNT } from './bottling';
import { getRackFrame } from './layout';
import { BOTTLE_SIZES, type BottleSize } from './model';

/** A bottle that is dropped this near to the rack lands on it. */
const DROP_MARGIN = 60;

interface BottleControlsProps {
  bottleSizes: BottleSize[];
  onChange(bottleSizes: BottleSize[]): void;
  onCommit(): void;
}

/** A bottle is dragged or tapped onto the rack. */
export function BottleControls({ bottleSizes, onChange, onCommit }: BottleControlsProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const rack = getRackFrame(sceneHeight);
  const row = { y: sceneHeight - 68, height: 64 };
  const getSupplyFrame = (index: number): Frame => ({ x: 6 + index * 64, width: 60, ...row });

  const addBottle = (size: BottleSize): void => {
    const hasRoom = bottleSizes.length < MAX_BOTTLE_COUNT;
    playEffect(hasRoom ? 'clink' : 'thud');
    if (hasRoom) onChange([...bottleSizes, size]);
  };
  const dropBottle = (size: BottleSize, point: Point): boolean => {
    const isOnRack = containsPoint(rack, point, DROP_MARGIN);
    if (isOnRack) addBottle(size);
    return isOnRack;
  };
  return (
    <>
      {BOTTLE_SIZES.map((size, index) => (
        <Draggable
          key={size}
          label={`Bottle for ${formatCount(size, 'liter')}`}
          frame={getSupplyFrame(index)}
          onTap={() => addBottle(size)}
          onDrop={(point) => dropBottle(size, point)}
          style={styles.supply}
        >
          <View style={styles.supplyBottle}>
            <Bottle size={size} />
          </View>
          <SceneText font="heading" size={14} color={palette.white} style={styles.unit}>
            {size === 1 ? 'liter' : 'liters'}
          </SceneText>
        </Draggable>
      ))}
      <SceneButton
        label="Put a bottle back"
        icon="arrow-undo"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        disabled={bottleSizes.length === 0}
        frame={{ x: 199, width: 52, ...row }}
        onPress={() => onChange(bottleSizes.slice(0, -1))}
      />
      <SceneButton
        label="Fill!"
        icon="water"
        soundEffect={null}
        frame={{ x: 255, width: 100, ...row }}
        onPress={onCommit}
      />
      <GuideHand controlId="potion-pour/bottle" from={getCenter(getSupplyFrame(0))} to={getCenter(rack)} />
    </>
  );
}

const styles = StyleSheet.create({
  supply: {
    justifyContent: 'flex-end',
    borderRadius: radii.medium,
    borderBottomWidth: 4,
    borderColor: '#2B1F5E',
    backgroundColor: '#5B3FB0',
  },
  supplyBottle: { position: 'absolute', bottom: 16, transformOrigin: 'bottom', transform: [{ scale: 0.84 }] },
  unit: { lineHeight: 16 },
});
