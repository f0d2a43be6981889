/** In the order in which a round brews them. Each is light enough for dark numbers on top. */
export const POTION_COLORS = ['#FF9AD0', '#6EE7A8', '#6FD3FF', '#FFC857', '#C7A4FF'];

export const GLASS_FILL = '#F3F6FF';
export const GLASS_COLOR = '#8FB8E8';
