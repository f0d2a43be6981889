import type { SoundEffect } from '../../assets/sounds';
import type { ShopItemId } from '../../data/shop';

/** The part of the room that every screen shows, in room units. */
export const ROOM_WIDTH = 360;
export const ROOM_HEIGHT = 270;

export type Frame = readonly [left: number, top: number, width: number, height: number];

/** The room's picture extends past the room, to fill wide screens and the area under the status bar. */
export const BACKDROP_FRAME: Frame = [-90, -150, 540, 420];
export const FIXTURES_FRAME: Frame = [0, 58, 360, 80];

export interface FurniturePlacement {
  itemId: ShopItemId<'furniture'>;
  frame: Frame;
  /** Makes the item a toy that plays this sound when tapped. */
  soundEffect?: SoundEffect;
}

/** In drawing order, back to front. */
export const FURNITURE_PLACEMENTS: readonly FurniturePlacement[] = [
  { itemId: 'bunting', frame: [-120, 42, 600, 28] },
  { itemId: 'discoBall', frame: [116, 46, 42, 42] },
  { itemId: 'painting', frame: [209, 68, 38, 38] },
  { itemId: 'books', frame: [260, 70, 35, 35] },
  { itemId: 'clock', frame: [304, 69, 36, 36] },
  { itemId: 'fishbowl', frame: [49, 94, 35, 34], soundEffect: 'splash' },
  { itemId: 'rug', frame: [100, 226, 160, 42] },
  { itemId: 'plant', frame: [96, 152, 52, 52] },
  { itemId: 'bed', frame: [2, 148, 104, 70] },
  { itemId: 'teddy', frame: [12, 160, 37, 37] },
  { itemId: 'sofa', frame: [253, 150, 104, 66] },
  { itemId: 'guitar', frame: [256, 146, 54, 54], soundEffect: 'sparkle' },
  { itemId: 'train', frame: [10, 216, 48, 48], soundEffect: 'whistle' },
  { itemId: 'ball', frame: [73, 228, 30, 30], soundEffect: 'pop' },
  { itemId: 'drum', frame: [256, 223, 40, 40], soundEffect: 'thud' },
  { itemId: 'telescope', frame: [298, 205, 60, 60] },
];

interface FrameStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

/** `scale` is dp per unit of the frame. */
export function getFrameStyle([left, top, width, height]: Frame, scale: number): FrameStyle {
  return {
    position: 'absolute',
    left: left * scale,
    top: top * scale,
    width: width * scale,
    height: height * scale,
  };
}
