import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as hatImages from '../../assets/art/hats';
import * as outfitSheets from '../../assets/art/outfits';
import * as spriteSheets from '../../assets/art/pets';
import { PET_MOODS, type PetAppearance, type PetId, type PetMood } from '../../data/pets';
import { AnimatedView } from '../AnimatedView';
import { Picture } from '../Picture';
import { getHatStyle } from './hatLayout';

/** Height ÷ width. */
export const PET_ASPECT_RATIO = 1.2;

export const BODY_CELL_COUNT = 2;
const CELL_COUNT = BODY_CELL_COUNT + PET_MOODS.length;
const SPRITE_SHEETS: Record<PetId, number> = spriteSheets;
// Keyed by string: sync can deliver an item from a newer app version, which is then not drawn.
const HAT_IMAGES: Record<string, number> = hatImages;
const OUTFIT_SHEETS: Record<string, number> = outfitSheets;

interface SpriteCellProps {
  sheet: number;
  cellCount: number;
  cellIndex: number;
  width: number;
}

// All moods share one image, so a mood change never waits for a decode.
export function SpriteCell({ sheet, cellCount, cellIndex, width }: SpriteCellProps): ReactNode {
  const sheetStyle = {
    width: width * cellCount,
    height: width * PET_ASPECT_RATIO,
    transform: [{ translateX: -cellIndex * width }],
  };
  return (
    <View style={styles.cell}>
      <View style={sheetStyle}>
        <Picture source={sheet} contentFit="fill" style={StyleSheet.absoluteFill} />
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
  const { petId, hatId, outfitId } = appearance;
  const petSheet = SPRITE_SHEETS[petId];
  const hatImage = hatId ? HAT_IMAGES[hatId] : undefined;
  const outfitSheet = outfitId ? OUTFIT_SHEETS[outfitId] : undefined;
  const isCheering = mood === 'cheering';
  const bodyIndex = isCheering ? 1 : 0;
  const headIndex = BODY_CELL_COUNT + PET_MOODS.indexOf(mood);
  const animation = isCheering ? 'jump' : 'bob';
  return (
    <AnimatedView
      animation={isStill ? null : animation}
      style={[styles.pet, { width, height: width * PET_ASPECT_RATIO }]}
    >
      <SpriteCell sheet={petSheet} cellCount={CELL_COUNT} cellIndex={bodyIndex} width={width} />
      {outfitSheet !== undefined && (
        <SpriteCell sheet={outfitSheet} cellCount={BODY_CELL_COUNT} cellIndex={bodyIndex} width={width} />
      )}
      <SpriteCell sheet={petSheet} cellCount={CELL_COUNT} cellIndex={headIndex} width={width} />
      {hatImage !== undefined && <Picture source={hatImage} style={getHatStyle(petId, width)} />}
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  pet: { pointerEvents: 'none' },
  cell: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
