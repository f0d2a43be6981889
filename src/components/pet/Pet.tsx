import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as spriteSheets from '../../assets/art/pets';
import { PET_MOODS, type PetAppearance, type PetId, type PetMood } from '../../data/pets';
import { AnimatedView } from '../AnimatedView';
import { Picture } from '../Picture';

/** Height ÷ width. */
export const PET_ASPECT_RATIO = 1.2;

const BODY_CELL_COUNT = 2;
const CELL_COUNT = BODY_CELL_COUNT + PET_MOODS.length;
const SPRITE_SHEETS: Record<PetId, number> = spriteSheets;

interface SpriteCellProps {
  petId: PetId;
  cellIndex: number;
  width: number;
}

// All moods share one image, so a mood change never waits for a decode.
function SpriteCell({ petId, cellIndex, width }: SpriteCellProps): ReactNode {
  const sheetStyle = {
    width: width * CELL_COUNT,
    height: width * PET_ASPECT_RATIO,
    transform: [{ translateX: -cellIndex * width }],
  };
  return (
    <View style={styles.cell}>
      <View style={sheetStyle}>
        <Picture source={SPRITE_SHEETS[petId]} contentFit="fill" style={StyleSheet.absoluteFill} />
      </View>
    </View>
  );
}

interface PetProps {
  appearance: PetAppearance;
  width: number;
  mood?: PetMood;
  isStill?: boolean;
}

export function Pet({ appearance, width, mood = 'idle', isStill }: PetProps): ReactNode {
  const isCheering = mood === 'cheering';
  const animation = isCheering ? 'jump' : 'bob';
  return (
    <AnimatedView
      animation={isStill ? null : animation}
      style={[styles.pet, { width, height: width * PET_ASPECT_RATIO }]}
    >
      <SpriteCell petId={appearance.petId} cellIndex={isCheering ? 1 : 0} width={width} />
      <SpriteCell
        petId={appearance.petId}
        cellIndex={BODY_CELL_COUNT + PET_MOODS.indexOf(mood)}
        width={width}
      />
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  pet: { pointerEvents: 'none' },
  cell: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
