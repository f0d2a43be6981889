import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Box } from '../kit/Box';
import { createCenteredFrame, type Frame, type Point } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { Tween } from '../kit/Tween';

export const CROSSING_DURATION_MS = 550;
/** The time for reading a right answer's seating before the vessel leaves. */
const DEPARTURE_DELAY_MS = 450;
export const LANDING_DELAY_MS = DEPARTURE_DELAY_MS + CROSSING_DURATION_MS;
const FAR_SHORE_SCALE = 0.5;

interface VoyageProps {
  /** The vessel at the near bank. */
  frame: Frame;
  destination: Point;
  /** The landing from which the vessel returns on mount. Without one, it fades in. */
  origin?: Point;
  arrivalDelayMs?: number;
  /** Crosses at once and then disappears, to make way for the next trip. */
  isDismissed?: boolean;
  children: ReactNode;
}

/** Carries a vessel across the river after a right answer. `children` use scene coordinates. */
export function Voyage({
  frame,
  destination,
  origin,
  arrivalDelayMs = 0,
  isDismissed = false,
  children,
}: VoyageProps): ReactNode {
  const { phase } = useSceneState();
  const isMotionReduced = useReducedMotion();
  const hasCrossed = isDismissed || (phase === 'right' && !isMotionReduced);
  const getLandedFrame = (center: Point): Frame => createCenteredFrame(center, frame.width, frame.height);
  return (
    <Tween
      frame={hasCrossed ? getLandedFrame(destination) : frame}
      scale={hasCrossed ? FAR_SHORE_SCALE : 1}
      from={{ opacity: 0, ...(origin && { ...getLandedFrame(origin), scale: FAR_SHORE_SCALE }) }}
      delayMs={phase === 'right' ? DEPARTURE_DELAY_MS : arrivalDelayMs}
      durationMs={CROSSING_DURATION_MS}
    >
      <Tween
        frame={{ ...frame, x: 0, y: 0 }}
        opacity={isDismissed ? 0 : 1}
        delayMs={isDismissed ? CROSSING_DURATION_MS : 0}
      >
        <Box frame={{ ...frame, x: -frame.x, y: -frame.y }}>{children}</Box>
      </Tween>
    </Tween>
  );
}
