import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { berry, catapult } from '../../assets/art/critter-count';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { createRange, getElement } from '../../engine/arrays';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { createCenteredFrame, getCenter, getFrameStyle, type Frame, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import { Tween } from '../kit/Tween';
import { useDelayedFlag } from '../kit/useDelayedFlag';
import { useDelayedSoundEffect } from '../kit/useDelayedSoundEffect';
import { getBrookFrame, listBerryTargets, type GraphLayout } from './layout';
import { countSegmentRows, type GraphData } from './model';

const FLIGHT_MS = 520;
const FLIGHT_STAGGER_MS = 15;
const EATING_DELAY_MS = 1150;
const BERRY_SIZE = 26;
const LOADED_BERRY_SCALE = 0.62;

/** Two rows of ten, with a gap after each five. */
function getLoadedCenter(frame: Frame, index: number): Point {
  const column = index % 10;
  return {
    x: frame.x + 16 + column * 13.5 + (column < 5 ? 0 : 7),
    y: frame.y + 27 - Math.floor(index / 10) * 15,
  };
}

function getReaction(excessCount: number): string {
  if (excessCount === 0) return 'Yum! One each!';
  return excessCount < 0 ? 'Still hungry!' : 'Too many!';
}

interface BerryProps extends Point {
  index: number;
  /** The y from which the berry drops into the catapult on mount. */
  originY: number;
  isFlung: boolean;
  isEaten: boolean;
}

function Berry({ x, y, index, originY, isFlung, isEaten }: BerryProps): ReactNode {
  const isFlying = isFlung && !isEaten;
  return (
    <Tween
      frame={createCenteredFrame({ x, y }, BERRY_SIZE)}
      from={{ y: originY, scale: 1.3 }}
      scale={isFlung ? 1 : LOADED_BERRY_SCALE}
      rotation={isFlung ? 360 : 0}
      opacity={isEaten ? 0 : 1}
      durationMs={isFlying ? FLIGHT_MS : 220}
      delayMs={isFlying ? index * FLIGHT_STAGGER_MS : 0}
      easing="overshoot"
      style={styles.berry}
    >
      <Picture source={berry} size={BERRY_SIZE} />
    </Tween>
  );
}

interface CatapultProps {
  data: GraphData;
  layout: GraphLayout;
  berryCount: number;
  onUnload(): void;
}

/** Holds the caught berries, and flings one onto each row in question: too few leave rows bare, and too many fall into the brook. */
export function Catapult({ data, layout, berryCount, onUnload }: CatapultProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const { phase } = useSceneState();
  const isEaten = useDelayedFlag(phase === 'right', EATING_DELAY_MS);
  const isJudged = phase === 'right' || phase === 'wrong';
  const isFlung = berryCount > 0 && (isJudged || phase === 'solution');
  const excessCount = berryCount - countSegmentRows(data.segments);
  const landingEffect = excessCount > 0 ? 'splash' : 'pop';
  useDelayedSoundEffect(isFlung ? landingEffect : null, FLIGHT_MS);

  const frame = { x: 70, y: sceneHeight - 76, width: 160, height: 74 };
  const brookFrame = getBrookFrame(sceneHeight);
  const targets = listBerryTargets(layout, data.segments, berryCount, brookFrame);
  return (
    <>
      <Tween
        frame={{ ...frame, y: frame.y - (isFlung ? 8 : 0) }}
        rotation={isFlung ? -5 : 0}
        easing="overshoot"
        durationMs={180}
      >
        <Picture source={catapult} style={StyleSheet.absoluteFill} />
        <SceneText size={22} style={getFrameStyle({ x: 58, y: 42, width: 44, height: 28 })}>
          {berryCount}
        </SceneText>
        <Box frame={{ x: 128, y: 42, width: 28, height: 28 }} style={styles.undoBadge}>
          <Icon name="arrow-undo" color={berryCount > 0 ? palette.ink : palette.slate} size={18} />
        </Box>
      </Tween>
      <TapTarget
        label={`Berries loaded: ${berryCount}. Put one back`}
        frame={frame}
        soundEffect="undo"
        disabled={berryCount === 0}
        onPress={onUnload}
      />
      <Box frame={{ x: 0, y: 0, width: brookFrame.width, height: sceneHeight }}>
        {createRange(berryCount).map((index) => (
          <Berry
            key={index}
            {...(isFlung ? getElement(targets, index) : getLoadedCenter(frame, index))}
            index={index}
            originY={brookFrame.y}
            isFlung={isFlung}
            isEaten={isEaten}
          />
        ))}
      </Box>
      {isJudged && (
        <Box
          frame={createCenteredFrame({ x: getCenter(brookFrame).x, y: brookFrame.y + 12 }, 160, 32)}
          style={styles.bubble}
        >
          <SceneText font="heading" size={19}>
            {getReaction(excessCount)}
          </SceneText>
        </Box>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  berry: { pointerEvents: 'none' },
  undoBadge: { borderRadius: radii.pill, backgroundColor: palette.white },
  bubble: {
    borderRadius: radii.medium,
    borderTopLeftRadius: 2,
    backgroundColor: palette.white,
    boxShadow: shadows.raised,
  },
});
