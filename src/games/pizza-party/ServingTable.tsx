import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pizzaBox, plate, tray } from '../../assets/art/pizza-party';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { palette, radii, shadows } from '../../styles/theme';
import { Box } from '../kit/Box';
import { containsPoint, createCenteredFrame, getFrameStyle, SCENE_WIDTH, type Point } from '../kit/geometry';
import { GlidingDraggable } from '../kit/GlidingDraggable';
import { GuideHand } from '../kit/GuideHand';
import { ScenePet } from '../kit/ScenePet';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import { VerdictBadge } from '../kit/VerdictBadge';
import type { SceneProps } from '../types';
import { Guest } from './Guest';
import { matchesOrder } from './judge';
import { getRowCenterX, getTableTop } from './layout';
import {
  describePizza,
  getToppedFraction,
  spellFraction,
  type FractionsData,
  type FractionsMove,
  type ServeData,
} from './model';
import { listSlices, type Pizza } from './pizza';
import { PizzaPicture } from './PizzaPicture';

const PIZZA_SIZE = 86;
const PLATE_PITCH = 118;
const PIECE_COUNT_FRAME = { x: 7, y: PIZZA_SIZE - 6, width: 72, height: 20 };

function ClosedBox({ pizza }: { pizza: Pizza }): ReactNode {
  const fraction = getToppedFraction(pizza);
  return (
    <>
      <Picture source={pizzaBox} style={StyleSheet.absoluteFill} />
      <SceneText size={19} style={styles.fractionTerm}>
        {fraction.numerator}
      </SceneText>
      <View style={styles.fractionBar} />
      <SceneText size={19} style={styles.fractionTerm}>
        {fraction.denominator}
      </SceneText>
      <SceneText size={16} style={styles.fractionName}>
        {spellFraction(fraction).replace(' ', '\n')}
      </SceneText>
    </>
  );
}

/** A pizza from a box has only the slices that its label names. */
function OpenPizza({ pizza, isFromBox }: { pizza: Pizza; isFromBox: boolean }): ReactNode {
  const slices = listSlices(pizza);
  const toppedSlices = pizza.toppedIndices.map((index) => getElement(slices, index));
  return (
    <PizzaPicture
      shape={pizza.shape}
      slices={isFromBox ? toppedSlices : slices}
      toppedSlices={toppedSlices}
      radius={pizza.shape === 'square' ? 37 : 40}
    />
  );
}

type Props = SceneProps<FractionsData, FractionsMove> & { data: ServeData };

/** A pizza is dragged to a plate. A tap sends it to the first empty plate, or back to the tray. */
export function ServingTable({ data, item, itemIndex, move, phase, onChange }: Props): ReactNode {
  const { pizzas, orders, isBoxed } = data;
  const { servedIndices } = move;
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const tableTop = getTableTop(sceneHeight);
  const trayCenter = { x: SCENE_WIDTH / 2, y: tableTop + 207 };
  const isJudged = phase === 'right' || phase === 'wrong';
  const getPlateCenter = (orderIndex: number): Point => ({
    x: getRowCenterX(orderIndex, orders.length, PLATE_PITCH),
    y: tableTop + 96,
  });

  /** An `orderIndex` of −1 returns the pizza to the tray. */
  const movePizza = (pizzaIndex: number, orderIndex: number): void => {
    playEffect(orderIndex < 0 ? 'undo' : 'clink');
    const remainingIndices = servedIndices.map((servedIndex) =>
      servedIndex === pizzaIndex ? null : servedIndex,
    );
    onChange({
      ...move,
      servedIndices: remainingIndices.map((servedIndex, index) =>
        index === orderIndex ? pizzaIndex : servedIndex,
      ),
    });
  };
  const findOrderIndex = (point: Point): number =>
    orders.findIndex((_, index) =>
      containsPoint(
        createCenteredFrame({ x: getPlateCenter(index).x, y: tableTop + 30 }, PLATE_PITCH, 250),
        point,
      ),
    );

  return (
    <>
      {orders.map((order, orderIndex) => {
        const center = getPlateCenter(orderIndex);
        const pizza = pizzas.find((_, index) => index === servedIndices[orderIndex]);
        return (
          <Fragment key={orderIndex}>
            <Guest portraitIndex={itemIndex + orderIndex} centerX={center.x} />
            <Picture source={plate} style={getFrameStyle(createCenteredFrame(center, 114))} />
            <Box
              frame={createCenteredFrame({ x: center.x, y: tableTop + 20 }, 114, 34)}
              label={`Order ${orderIndex + 1}: ${order.label}`}
              style={styles.card}
            >
              <SceneText size={order.label.length > 10 ? 16 : 20}>{order.label}</SceneText>
            </Box>
            {isJudged && pizza && (
              <VerdictBadge
                center={{ x: center.x + 42, y: center.y + 18 }}
                isRight={matchesOrder(pizza, order, pizzas)}
              />
            )}
          </Fragment>
        );
      })}
      <Picture source={tray} style={getFrameStyle(createCenteredFrame(trayCenter, 358, 102))} />
      <Box frame={{ x: 14, y: sceneHeight - 86, width: 68, height: 82 }}>
        <ScenePet width={68} />
      </Box>
      {pizzas.map((pizza, pizzaIndex) => {
        const orderIndex = servedIndices.indexOf(pizzaIndex);
        const isServed = orderIndex >= 0;
        const isClosed = isBoxed && !(isServed && (isJudged || phase === 'solution'));
        const center = isServed
          ? getPlateCenter(orderIndex)
          : { x: getRowCenterX(pizzaIndex, pizzas.length, PIZZA_SIZE), y: trayCenter.y };
        const description = isBoxed
          ? spellFraction(getToppedFraction(pizza))
          : `${pizza.shape}, ${describePizza(pizza)}`;
        return (
          <GlidingDraggable
            key={pizzaIndex}
            label={`Pizza ${pizzaIndex + 1}: ${description}${isServed ? `, on plate ${orderIndex + 1}` : ''}`}
            frame={createCenteredFrame(center, PIZZA_SIZE)}
            onTap={() => movePizza(pizzaIndex, isServed ? -1 : servedIndices.indexOf(null))}
            onDrop={(point) => movePizza(pizzaIndex, findOrderIndex(point))}
          >
            {isClosed ? <ClosedBox pizza={pizza} /> : <OpenPizza pizza={pizza} isFromBox={isBoxed} />}
            {item.hasSupport && !isBoxed && (
              <Box frame={PIECE_COUNT_FRAME} style={styles.card}>
                <SceneText size={15}>{`${listSlices(pizza).length} pieces`}</SceneText>
              </Box>
            )}
          </GlidingDraggable>
        );
      })}
      <GuideHand
        controlId="pizza-party/serve"
        from={trayCenter}
        to={{ x: trayCenter.x, y: tableTop + 120 }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.small, backgroundColor: palette.white, boxShadow: shadows.raised },
  fractionTerm: { lineHeight: 21 },
  fractionName: { lineHeight: 17 },
  fractionBar: { width: 22, height: 2, backgroundColor: palette.ink },
});
