import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { cart } from '../../assets/art/story-stage';
import { Picture } from '../../components/Picture';
import { getElement } from '../../engine/arrays';
import { Box } from '../kit/Box';
import { getFrameStyle, type Frame } from '../kit/geometry';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { ELEVATIONS, layOutRow } from './layout';
import type { StoryData, StoryMove } from './model';
import type { Outcome } from './outcome';
import { Pile, PILE_SIZE } from './Pile';
import { formatSentence, formatTerm } from './sentence';

const CART_HEIGHT = 30;
const TRANSFER_MS = 450;

interface CartsProps {
  data: StoryData;
  move: StoryMove;
  /** Null until the sentence is acted out. */
  outcome: Outcome | null;
  /** Piles shrink to stay below this y. */
  minY: number;
}

/**
 * One cart for each card on the left of the equals sign. When the sentence is acted out,
 * an added load moves onto the first cart, and a subtracted load moves off it.
 */
export function Carts({ data, move, outcome, minY }: CartsProps): ReactNode {
  const cartY = useSceneLayout().sceneHeight - ELEVATIONS.downstage - CART_HEIGHT;
  const terms = move.terms.slice(0, -1);
  const cartFrames = layOutRow(
    terms.map(() => PILE_SIZE.width),
    6,
    cartY,
  ).map((frame) => ({ ...frame, height: CART_HEIGHT }));
  const getPileFrame = (cartIndex: number): Frame => ({
    x: getElement(cartFrames, cartIndex).x,
    y: cartY - PILE_SIZE.height + 2,
    ...PILE_SIZE,
  });
  const pileScale = Math.min(1, (cartY - minY) / PILE_SIZE.height);
  const finalAmount = outcome?.finalAmount ?? null;
  const isTransferred = finalAmount !== null;

  return terms.map((quantityIndex, cartIndex) => {
    if (quantityIndex === null) return null;
    const text = formatTerm(data, move, quantityIndex);
    const amount = getElement(data.quantities, quantityIndex).isUnknown && !outcome ? null : Number(text);
    const frame = getElement(cartFrames, cartIndex);

    if (cartIndex === 0) {
      // After a miss the cart shows the calculation, since its result could give the answer away.
      const finalText = outcome?.isSuccess
        ? `${finalAmount} now`
        : getElement(formatSentence(data, move).split(' = '), 0);
      return (
        <Fragment key={cartIndex}>
          <Tween frame={getPileFrame(0)} scale={pileScale} style={styles.pile}>
            <Pile
              data={data}
              amount={finalAmount ?? amount}
              delayMs={isTransferred && move.operators.includes('+') ? TRANSFER_MS / 2 : 0}
            />
          </Tween>
          <Cart frame={frame} text={isTransferred ? finalText : text} />
        </Fragment>
      );
    }

    const operator = move.operators[cartIndex - 1];
    const waitingText = operator ? `${operator} ${text}` : text;
    const transferredText = operator === '+' ? 'empty' : `${text} gone`;
    const isOnFirstCart = isTransferred ? operator === '+' : operator === '−' && amount !== null;
    return (
      <Fragment key={cartIndex}>
        <Tween
          frame={getPileFrame(isOnFirstCart ? 0 : cartIndex)}
          opacity={isOnFirstCart ? 0 : 1}
          scale={pileScale}
          style={styles.pile}
          durationMs={isTransferred ? TRANSFER_MS : 0}
          delayMs={isTransferred ? (cartIndex - 1) * TRANSFER_MS : 0}
        >
          <Pile data={data} amount={amount} />
        </Tween>
        <Cart frame={frame} text={isTransferred ? transferredText : waitingText} />
      </Fragment>
    );
  });
}

function Cart({ frame, text }: { frame: Frame; text: string }): ReactNode {
  return (
    <>
      <Picture source={cart} style={getFrameStyle(frame)} />
      <Box frame={{ ...frame, height: 24 }} label={`Cart: ${text}`}>
        <SceneText size={text.length > 5 ? 15 : 18}>{text}</SceneText>
      </Box>
    </>
  );
}

const styles = StyleSheet.create({ pile: { transformOrigin: 'bottom' } });
