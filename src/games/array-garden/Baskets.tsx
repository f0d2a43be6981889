import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { basket } from '../../assets/art/array-garden';
import { Picture } from '../../components/Picture';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import { FIELD_SIZE, type ArraysMove } from './model';

const BASKET_SIZES = [2, 3, 4, 5];

interface BasketsProps {
  move: ArraysMove;
  onChange(move: ArraysMove): void;
}

/** Builds a sum: each basket appends its number as an addend. */
export function Baskets({ move, onChange }: BasketsProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { addends } = move;
  return (
    <>
      {BASKET_SIZES.map((size, index) => (
        <TapTarget
          key={size}
          label={`Basket of ${size}`}
          soundEffect="pop"
          disabled={addends.length === FIELD_SIZE}
          frame={{ x: 10 + index * 86, y: sceneHeight - 139, width: 82, height: 68 }}
          onPress={() => onChange({ ...move, addends: [...addends, size] })}
        >
          <Picture source={basket} style={StyleSheet.absoluteFill} />
          <SceneText size={27} style={styles.basketNumber}>
            {size}
          </SceneText>
        </TapTarget>
      ))}
      <SceneButton
        label="Put a basket back"
        icon="arrow-undo"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        disabled={addends.length === 0}
        frame={{ x: 36, y: sceneHeight - 68, width: 76, height: 64 }}
        onPress={() => onChange({ ...move, addends: addends.slice(0, -1) })}
      />
      <SceneButton
        label="Add them up"
        variant="primary"
        disabled={addends.length < 2}
        frame={{ x: 124, y: sceneHeight - 68, width: 200, height: 64 }}
        onPress={() => onChange({ ...move, isSumClosed: true })}
      >
        <SceneText size={30}>=</SceneText>
      </SceneButton>
      <GuideHand controlId="array-garden/basket" from={{ x: 180, y: sceneHeight - 96 }} />
    </>
  );
}

const styles = StyleSheet.create({ basketNumber: { marginTop: 22 } });
