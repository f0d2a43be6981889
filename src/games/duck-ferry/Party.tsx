import type { ReactNode } from 'react';
import { balloonGuest, cakeGuest, giftGuest, iceCreamGuest } from '../../assets/art/duck-ferry';
import { Picture } from '../../components/Picture';
import { createCenteredFrame } from '../kit/geometry';
import { Tween } from '../kit/Tween';
import { LANDING_DELAY_MS } from './Voyage';

const GUEST_SIZE = 58;
/** From the back row to the front. A guest arrives once `solvedCount` reaches its `arrivalCount`. */
const GUESTS = [
  { source: cakeGuest, x: 62, shoreDistance: 74, arrivalCount: 6 },
  { source: giftGuest, x: 132, shoreDistance: 76, arrivalCount: 8 },
  { source: balloonGuest, x: 184, shoreDistance: 80, arrivalCount: 10 },
  { source: iceCreamGuest, x: 234, shoreDistance: 76, arrivalCount: 9 },
  { source: balloonGuest, x: 302, shoreDistance: 74, arrivalCount: 7 },
  { source: iceCreamGuest, x: 30, shoreDistance: 50, arrivalCount: 4 },
  { source: balloonGuest, x: 100, shoreDistance: 50, arrivalCount: 2 },
  { source: giftGuest, x: 262, shoreDistance: 50, arrivalCount: 3 },
  { source: cakeGuest, x: 330, shoreDistance: 50, arrivalCount: 5 },
  { source: cakeGuest, x: 176, shoreDistance: 42, arrivalCount: 1 },
];

interface GuestProps {
  guest: (typeof GUESTS)[number];
  farShoreY: number;
  hasArrived: boolean;
}

function Guest({ guest: { source, x, shoreDistance }, farShoreY, hasArrived }: GuestProps): ReactNode {
  return (
    <Tween
      frame={createCenteredFrame({ x, y: hasArrived ? farShoreY - shoreDistance : farShoreY }, GUEST_SIZE)}
      opacity={hasArrived ? 1 : 0}
      scale={hasArrived ? 1 : 0.4}
      delayMs={LANDING_DELAY_MS}
      easing="overshoot"
    >
      <Picture source={source} size={GUEST_SIZE} />
    </Tween>
  );
}

/** The round's trace: each crossing brings one more guest to the party on the far bank. */
export function Party({ solvedCount, farShoreY }: { solvedCount: number; farShoreY: number }): ReactNode {
  // The next guest is mounted early, so that its image is decoded before the answer.
  return GUESTS.filter(({ arrivalCount }) => arrivalCount <= solvedCount + 1).map((guest) => (
    <Guest
      key={guest.arrivalCount}
      guest={guest}
      farShoreY={farShoreY}
      hasArrived={guest.arrivalCount <= solvedCount}
    />
  ));
}
