import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Picture } from '../../components/Picture';
import { palette } from '../../styles/theme';
import { clampValue, getFrameStyle, SCENE_WIDTH } from './geometry';
import { computeStageLayout } from './stageLayout';

export interface SceneLayout {
  /** In scene units: about 500 on a small phone or a tablet, and up to 700 on a tall phone. */
  sceneHeight: number;
  /** Density-independent pixels per scene unit. */
  scale: number;
  /** The scene's origin in window coordinates. */
  originX: number;
  originY: number;
}

const BACKDROP = { width: 480, maxWidth: 540, height: 920, stageBottomY: 880 };

const SceneLayoutContext = createContext<SceneLayout | null>(null);

export function useSceneLayout(): SceneLayout {
  const layout = useContext(SceneLayoutContext);
  if (!layout) throw new Error('useSceneLayout requires a Stage ancestor');
  return layout;
}

interface StageProps {
  backdrop: number;
  /** The stage y at which the scene starts. */
  sceneTop: number;
  children: ReactNode;
}

/** Fills the window, and scales `children` so that games lay out in the same units on every device. */
export function Stage({ backdrop, sceneTop, children }: StageProps): ReactNode {
  const windowSize = useSafeAreaFrame();
  const { scale, height, left, top } = computeStageLayout(windowSize, useSafeAreaInsets());
  const backdropWidth = clampValue(windowSize.width / scale, BACKDROP.width, BACKDROP.maxWidth) * scale;
  const backdropFrame = {
    x: (windowSize.width - backdropWidth) / 2,
    y: top + (height - BACKDROP.stageBottomY) * scale,
    width: backdropWidth,
    height: BACKDROP.height * scale,
  };
  return (
    <GestureHandlerRootView style={styles.window}>
      {/* No one text colour is legible on every backdrop. */}
      <StatusBar hidden />
      <View style={styles.backdrop}>
        <Picture source={backdrop} contentFit="fill" style={getFrameStyle(backdropFrame)} />
      </View>
      <View style={[styles.stage, { left, top, height, transform: [{ scale }] }]}>
        <SceneLayoutContext
          value={{ sceneHeight: height - sceneTop, scale, originX: left, originY: top + sceneTop * scale }}
        >
          {children}
        </SceneLayoutContext>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', backgroundColor: palette.ink, userSelect: 'none' },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  stage: { position: 'absolute', width: SCENE_WIDTH, transformOrigin: 'top left' },
});
