import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Keypad, KEYPAD_HEIGHT, type KeypadProps } from '../../components/Keypad';
import { SceneTouchable } from './SceneTouchable';

const MARGIN = 8;

/** Height that the keypad takes at the bottom of the scene. */
export const SCENE_KEYPAD_HEIGHT = KEYPAD_HEIGHT + MARGIN;

export function SceneKeypad(props: Omit<KeypadProps, 'Key' | 'style'>): ReactNode {
  return <Keypad Key={SceneTouchable} style={styles.keypad} {...props} />;
}

const styles = StyleSheet.create({
  keypad: { position: 'absolute', left: MARGIN, right: MARGIN, bottom: MARGIN },
});
