import { useState, type ReactNode } from 'react';
import { AnimatedView } from '../../components/AnimatedView';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import { getShopItem } from '../../data/shop';
import { touchSizes } from '../../styles/theme';
import { FURNITURE_PICTURES } from './pictures';
import { getFrameStyle, type FurniturePlacement } from './roomLayout';

export function Furniture({ placement, scale }: { placement: FurniturePlacement; scale: number }): ReactNode {
  const [tapCount, setTapCount] = useState(0);
  const frameStyle = getFrameStyle(placement.frame, scale);
  const { left, top, width, height } = frameStyle;
  const picture = <Picture source={FURNITURE_PICTURES[placement.itemId]} style={{ width, height }} />;

  if (!placement.soundEffect) {
    return (
      <AnimatedView animation="popIn" style={frameStyle}>
        {picture}
      </AnimatedView>
    );
  }

  const padding = Math.max(0, Math.ceil((touchSizes.minimum - Math.min(width, height)) / 2));
  return (
    <Touchable
      label={`Play with the ${getShopItem(placement.itemId).name}`}
      soundEffect={placement.soundEffect}
      style={{ position: 'absolute', left: left - padding, top: top - padding, padding }}
      onPress={() => setTapCount(tapCount + 1)}
    >
      <AnimatedView key={tapCount} animation={tapCount === 0 ? 'popIn' : 'jump'}>
        {picture}
      </AnimatedView>
    </Touchable>
  );
}
