import type { SceneDriver } from './gameSpec';

/** Waits out the delay with which a keypad replaces other controls. */
export function waitForKeypad(driver: SceneDriver) {
  return driver.advanceTime(450);
}
