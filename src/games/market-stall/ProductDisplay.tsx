import { Fragment, type ReactNode } from 'react';
import {
  banana,
  carrot,
  cupcake,
  hat,
  pear,
  watermelon,
  pineapple,
  plant,
  scarf,
  shelf,
  teapot,
} from '../../assets/art/market-stall';
import { Picture } from '../../components/Picture';
import { createCenteredFrame, getFrameStyle } from '../kit/geometry';
import { PriceTag } from '../kit/money/PriceTag';
import { useSceneState } from '../kit/SceneContext';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { CUSTOMER_X, getCounterTop, getFigureScale, PRODUCT_X, SHELF_SIZE } from './layout';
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
const PAIR_LAYOUT = { firstX: 88, stride: 76, size: 68, maxScale: 1, fontSize: 22 };
const SINGLE_LAYOUT = { firstX: PRODUCT_X, stride: 0, size: 88, maxScale: 1.2, fontSize: 26 };

interface ProductDisplayProps {
  products: Product[];
  /** Replaces the price on the tag when the child is writing it. */
  writtenPrice?: string;
}

/** The products on their shelf. A right answer sends them into the customer's arms. */
export function ProductDisplay({ products, writtenPrice }: ProductDisplayProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const isSold = useSceneState().phase === 'right';
  const counterTop = getCounterTop(sceneHeight);
  const shelfTop = counterTop - SHELF_SIZE.height + 2;
  const layout = products.length > 1 ? PAIR_LAYOUT : SINGLE_LAYOUT;
  const size = layout.size * Math.min(layout.maxScale, getFigureScale(sceneHeight));
  return (
    <>
      <Picture source={shelf} style={getFrameStyle({ x: 2, y: shelfTop, ...SHELF_SIZE })} />
      {products.map(({ name, priceCents }, index) => {
        const x = layout.firstX + index * layout.stride;
        const center = isSold
          ? { x: CUSTOMER_X + (index - (products.length - 1) / 2) * 40, y: counterTop - 20 }
          : { x: x + 6, y: shelfTop + 6 - size / 2 };
        return (
          <Fragment key={index}>
            <Tween
              frame={createCenteredFrame(center, size)}
              scale={isSold ? 0.65 : 1}
              rotation={isSold ? 360 : 0}
              durationMs={600}
              easing="overshoot"
            >
              <Picture source={SOURCES[name]} size={size} />
            </Tween>
            <PriceTag
              center={{ x, y: counterTop - 22 }}
              productName={name}
              priceCents={writtenPrice === undefined ? priceCents : null}
              writtenPrice={writtenPrice}
              fontSize={layout.fontSize}
            />
          </Fragment>
        );
      })}
    </>
  );
}
