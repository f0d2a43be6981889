/** The play-out of an answer. Delays count from the commit. */
export const ROW_DELAY_MS = 60;
export const ROW_FLIGHT_MS = 260;
export const WATER_DELAY_MS = 420;
export const WATER_FLOW_MS = 380;
export const DIVE_DELAY_MS = 450;
export const DIVE_MS = 450;
export const SPLASH_DELAY_MS = DIVE_DELAY_MS + DIVE_MS;
export const SPLASH_MS = 600;
export const PLAY_OUT_MS = SPLASH_DELAY_MS + SPLASH_MS;
