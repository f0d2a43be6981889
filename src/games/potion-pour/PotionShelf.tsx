import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { bottle1, bottle2, bottle3, bottle4, bottle5, ledges, shelf } from '../../assets/art/potion-pour';
import { Picture } from '../../components/Picture';
import { createRange, getElement } from '../../engine/arrays';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { createCenteredFrame, getFrameStyle, SCENE_WIDTH, type Point } from '../kit/geometry';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';

/** In the order of POTION_COLORS. */
const BOTTLES = [bottle1, bottle2, bottle3, bottle4, bottle5];
const BOTTLE = { width: 34, height: 46 };
const SHELF_FRAME = { x: 0, y: 10, width: SCENE_WIDTH, height: 68 };
const LEDGES_FRAME = { x: 0, y: 82, width: SCENE_WIDTH, height: 100 };
/** A shorter scene has no bare wall to decorate. */
const MIN_DECORATED_HEIGHT = 580;

/** The round's trace: each solved item sends a bottle flying from `origin` to its outline on the shelf. */
export function PotionShelf({ solvedCount, origin }: { solvedCount: number; origin: Point }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  return (
    <>
      {sceneHeight >= MIN_DECORATED_HEIGHT && <Picture source={ledges} style={getFrameStyle(LEDGES_FRAME)} />}
      <Picture source={shelf} style={getFrameStyle(SHELF_FRAME)} />
      {createRange(Math.min(solvedCount + 1, ROUND_ITEM_COUNT)).map((index) => {
        const isBrewed = index < solvedCount;
        const frame = isBrewed
          ? { x: 10 + index * BOTTLE.width, y: SHELF_FRAME.y, ...BOTTLE }
          : createCenteredFrame(origin, BOTTLE.width, BOTTLE.height);
        return (
          <Tween
            key={index}
            frame={frame}
            opacity={isBrewed ? 1 : 0}
            scale={isBrewed ? 1 : 2.4}
            durationMs={700}
            delayMs={700}
            style={styles.bottle}
          >
            <Picture source={getElement(BOTTLES, index % BOTTLES.length)} style={BOTTLE} />
          </Tween>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ bottle: { zIndex: 1, pointerEvents: 'none' } });
