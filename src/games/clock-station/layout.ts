import { createCenteredFrame, MESSAGE_CLEARANCE, SCENE_WIDTH, type Frame } from '../kit/geometry';

/** From the bottom of the scene to the top of the rail in the backdrop. */
const RAIL_HEIGHT = 132;
const COACH_HEIGHT = 56;
const MAX_CLOCK_SIZE = 288;

export function getRailTop(sceneHeight: number): number {
  return sceneHeight - RAIL_HEIGHT;
}

/** The clock is as large as fits between the message bubble and the train, and centred there. */
export function getClockFrame(sceneHeight: number): Frame {
  const availableHeight = getRailTop(sceneHeight) - COACH_HEIGHT - MESSAGE_CLEARANCE;
  const center = { x: SCENE_WIDTH / 2, y: MESSAGE_CLEARANCE + availableHeight / 2 };
  return createCenteredFrame(center, Math.min(availableHeight, MAX_CLOCK_SIZE));
}

/** Holds the hand controls or the digital board, left of the commit button. */
export function getConsoleFrame(sceneHeight: number): Frame {
  return { x: 6, y: sceneHeight - 119, width: 232, height: 114 };
}
