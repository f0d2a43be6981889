export const PET_IDS = ['kitty', 'puppy', 'bunny', 'bear', 'fox', 'panda', 'unicorn', 'dragon'] as const;

export type PetId = (typeof PET_IDS)[number];

export const PET_NAMES: Record<PetId, string> = {
  kitty: 'Kitty',
  puppy: 'Puppy',
  bunny: 'Bunny',
  bear: 'Bear',
  fox: 'Fox',
  panda: 'Panda',
  unicorn: 'Unicorn',
  dragon: 'Dragon',
};

export const PET_MOODS = ['idle', 'cheering', 'thinking', 'asleep'] as const;

export type PetMood = (typeof PET_MOODS)[number];

/** Mastered-skill counts at which another pet joins. */
export const PET_UNLOCK_THRESHOLDS = [1, 3, 6, 10, 14, 18, 22] as const;

export interface PetAppearance {
  petId: PetId;
  hatId?: string;
  outfitId?: string;
}
