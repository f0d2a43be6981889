import { Fragment, type ReactNode } from 'react';
import {
  banana,
  carrot,
  crate,
  cupcake,
  hat,
  pear,
  watermelon,
  pineapple,
  plant,
  scarf,
  teapot,
} from '../../assets/art/market-stall';
import { Picture } from '../../components/Picture';
import { createCenteredFrame, getFrameStyle } from '../kit/geometry';
import { PriceTag } from '../kit/money/PriceTag';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { getCounterTop, getFigureScale } from './layout';
import type { Product, ProductName } from './model';

const SOURCES: Record<ProductName, number> = {
  banana,
  pear,
  carrot,

  pineapple,
  watermelon,
  cupcake,
  teapot,
  hat,
  plant,
  scarf,
};
const DISPLAY_CENTER_X = 168;
const CRATE = { width: 78, height: 41 };

/** The products in their crates. A right answer sends them into the customer's arms. */
export function ProductDisplay({
  products,
  isPriceShown,
}: {
  products: Product[];
  isPriceShown: boolean;
}): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const isSold = useSceneState().phase === 'right';
  const crateY = getCounterTop(sceneHeight) - CRATE.height / 2;
  const size = 62 * getFigureScale(sceneHeight);
  return products.map(({ name, priceCents }, index) => {
    const crateCenter = {
      x: DISPLAY_CENTER_X + (index - (products.length - 1) / 2) * CRATE.width,
      y: crateY,
    };
    const center = isSold
      ? { x: 278 + index * 28, y: crateY }
      : { x: crateCenter.x, y: crateY - 12 - size / 2 };
    return (
      <Fragment key={index}>
        <Tween
          frame={createCenteredFrame(center, size)}
          scale={isSold ? 0.7 : 1}
          durationMs={550}
          easing="overshoot"
        >
          <Picture source={SOURCES[name]} size={size} />
        </Tween>
        <Picture
          source={crate}
          style={getFrameStyle(createCenteredFrame(crateCenter, CRATE.width, CRATE.height))}
        />
        <PriceTag center={crateCenter} productName={name} priceCents={isPriceShown ? priceCents : null} />
      </Fragment>
    );
  });
}
