import { cabbages, carrots, pumpkins, tomatoes } from '../../assets/art/array-garden';
import type { Crop } from './model';

export const CROP_IMAGES: Record<Crop, number> = { cabbages, carrots, pumpkins, tomatoes };
