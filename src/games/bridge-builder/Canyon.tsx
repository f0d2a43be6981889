import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cliff, clouds, duck, ground, train, viaduct } from '../../assets/art/bridge-builder';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';

const CLIFF_WIDTH = 280;
/** From the bottom of the scene to the river in the backdrop. */
const RIVER_HEIGHT = 176;
const VIADUCT = { width: SCENE_WIDTH, height: 66 };
const TRAIN_SIZE = 40;
/** Reaches the edges of a tablet, which shows scenery beyond the scene. */
const FULL_BLEED = { x: -90, width: 540 };

interface CanyonProps {
  deckY: number;
  gapWidth: number;
  solvedCount: number;
}

/** Two cliffs `gapWidth` apart. In the clouds is the round's trace: a viaduct that gains an arch per solved item. */
export function Canyon({ deckY, gapWidth, solvedCount }: CanyonProps): ReactNode {
  const riverY = useSceneLayout().sceneHeight - RIVER_HEIGHT;
  const cliffFrame = { y: deckY, width: CLIFF_WIDTH, height: riverY - deckY };
  const viaductFrame = { x: 0, y: 0.6 * deckY - 64, ...VIADUCT };
  const builtWidth = VIADUCT.width * Math.min(1, solvedCount / ROUND_ITEM_COUNT);
  return (
    <>
      <Picture source={viaduct} style={[getFrameStyle(viaductFrame), styles.planned]} />
      <View style={[getFrameStyle({ ...viaductFrame, width: builtWidth }), styles.built]}>
        <Picture source={viaduct} style={VIADUCT} />
      </View>
      <Picture
        source={clouds}
        style={getFrameStyle({ ...FULL_BLEED, y: viaductFrame.y - 10, height: 110 })}
      />
      <Tween
        frame={{
          x: builtWidth - TRAIN_SIZE,
          y: viaductFrame.y - TRAIN_SIZE + 4,
          width: TRAIN_SIZE,
          height: TRAIN_SIZE,
        }}
        opacity={solvedCount > 0 ? 1 : 0}
        durationMs={900}
      >
        <Picture source={train} size={TRAIN_SIZE} style={styles.mirrored} />
      </Tween>
      <AnimatedView animation="bob" style={getFrameStyle({ x: 166, y: riverY - 26, width: 28, height: 28 })}>
        <Picture source={duck} size={28} />
      </AnimatedView>
      <Tween frame={{ x: (SCENE_WIDTH - gapWidth) / 2 - CLIFF_WIDTH, ...cliffFrame }}>
        <Picture source={cliff} contentFit="fill" style={StyleSheet.absoluteFill} />
      </Tween>
      <Tween frame={{ x: (SCENE_WIDTH + gapWidth) / 2, ...cliffFrame }}>
        <Picture source={cliff} contentFit="fill" style={[StyleSheet.absoluteFill, styles.mirrored]} />
      </Tween>
      <Tween frame={{ ...cliffFrame, ...FULL_BLEED }} opacity={gapWidth === 0 ? 1 : 0}>
        <Picture source={ground} contentFit="fill" style={StyleSheet.absoluteFill} />
      </Tween>
    </>
  );
}

const styles = StyleSheet.create({
  planned: { opacity: 0.3 },
  built: { overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
