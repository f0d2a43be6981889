import type { ReactNode } from 'react';
import * as art from '../../assets/art/story-stage';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { getFrameStyle, SCENE_WIDTH } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { BALCONY_HEIGHT, ELEVATIONS } from './layout';
import type { SettingId } from './vocabulary';

const SCENERY_IMAGES: Record<SettingId, number> = art;
const SCENERY_TOP = BALCONY_HEIGHT - 20;
const BALCONY_FRAME = { x: 0, y: 0, width: SCENE_WIDTH, height: BALCONY_HEIGHT };
const GUEST_SIZE = 34;
/** In order of arrival. `x` is the centre of a seat in the balcony art. */
const GUESTS = [
  { source: art.guestFrog, x: 137 },
  { source: art.guestPig, x: 223 },
  { source: art.guestLion, x: 107 },
  { source: art.guestKoala, x: 253 },
  { source: art.guestMouse, x: 77 },
  { source: art.guestTiger, x: 283 },
  { source: art.guestMonkey, x: 47 },
  { source: art.guestCow, x: 313 },
  { source: art.guestHamster, x: 17 },
  { source: art.guestChicken, x: 343 },
];

/** The painted set for the story's setting, between the curtains. */
export function Scenery({ settingId }: { settingId: SettingId }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const frame = {
    x: 0,
    y: SCENERY_TOP,
    width: SCENE_WIDTH,
    height: sceneHeight - ELEVATIONS.scenery - SCENERY_TOP,
  };
  return (
    <>
      <Picture
        source={SCENERY_IMAGES[settingId]}
        contentFit="cover"
        contentPosition="bottom"
        style={getFrameStyle(frame)}
      />
      <Picture source={art.curtains} contentFit="fill" style={getFrameStyle(frame)} />
    </>
  );
}

/** The round's trace: each solved story seats one more guest, up to a full house. */
export function Balcony({ solvedCount }: { solvedCount: number }): ReactNode {
  const { phase } = useSceneState();
  return (
    <>
      <Picture source={art.seats} style={getFrameStyle(BALCONY_FRAME)} />
      <AnimatedView animation={phase === 'right' ? 'pulse' : null} style={getFrameStyle(BALCONY_FRAME)}>
        {GUESTS.slice(0, solvedCount).map(({ source, x }) => (
          <AnimatedView
            key={x}
            animation="slideIn"
            style={{ position: 'absolute', left: x - GUEST_SIZE / 2, top: 7 }}
          >
            <Picture source={source} size={GUEST_SIZE} />
          </AnimatedView>
        ))}
      </AnimatedView>
      <Picture source={art.balcony} style={getFrameStyle(BALCONY_FRAME)} />
    </>
  );
}
