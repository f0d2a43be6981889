import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { backdrop, counter } from '../../assets/art/market-stall';
import { Picture } from '../../components/Picture';
import { sumValues } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { getCenter, getFrameStyle } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { describePieces, isBill, sortPieces, type Denomination } from '../kit/money/denominations';
import { MoneyPiece } from '../kit/money/MoneyPiece';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { ScenePet } from '../kit/ScenePet';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Awning } from './Awning';
import { CashDrawer } from './CashDrawer';
import { CashRegister } from './CashRegister';
import { CounterMoney } from './CounterMoney';
import { CustomerQueue, CustomerSpeech, getCustomerMood } from './CustomerQueue';
import {
  CUSTOMER_X,
  getCounterTop,
  getFigureScale,
  getRegisterFrame,
  hasRoomOnCounter,
  SHELF_SIZE,
  TILL_HEIGHT,
} from './layout';
import {
  formatWrittenPrice,
  getAnsweredCents,
  getExpectedCents,
  type ShoppingData,
  type ShoppingMove,
} from './model';
import { ProductDisplay } from './ProductDisplay';

type Props = SceneProps<ShoppingData, ShoppingMove>;

// Each button sits on the side of the price tag where its symbol is written.
const SYMBOL_BUTTONS = [
  { symbol: '$', label: 'Dollar sign', x: 6 },
  { symbol: '¢', label: 'Cent sign', x: 158 },
] as const;

function PaymentControls({ item, move, phase, onChange, onCommit }: Props): ReactNode {
  const playEffect = useSoundEffect();
  const { task, denominations } = item.data;
  const isRevealed = phase === 'right' || phase === 'wrong' || phase === 'solution';
  const addPiece = (piece: Denomination): boolean => {
    if (!hasRoomOnCounter(move.pieces, piece, denominations)) {
      playEffect('thud');
      return false;
    }
    playEffect(isBill(piece) ? 'whoosh' : 'clink');
    onChange({ ...move, pieces: sortPieces([...move.pieces, piece]) });
    return true;
  };
  return (
    <>
      <CashRegister
        label={task === 'change' ? 'Give!' : 'Pay!'}
        totalCents={isRevealed || item.level === 1 ? sumValues(move.pieces) : null}
        onPress={() => onCommit(move)}
      />
      <CashDrawer denominations={denominations} isValueShown={item.hasSupport} onTake={addPiece} />
    </>
  );
}

function PriceControls({ move, onChange, onCommit }: Props): ReactNode {
  const y = getCounterTop(useSceneLayout().sceneHeight) - 48;
  return (
    <>
      {SYMBOL_BUTTONS.map(({ symbol, label, x }) => (
        <SceneButton
          key={symbol}
          label={label}
          isLabelHidden
          variant={move.symbol === symbol ? 'primary' : 'neutral'}
          soundEffect="pop"
          frame={{ x, y, width: 52, height: 52 }}
          style={styles.symbolButton}
          onPress={() => onChange({ ...move, symbol })}
        >
          <SceneText size={32}>{symbol}</SceneText>
        </SceneButton>
      ))}
      <SceneKeypad
        value={move.digits}
        maxLength={3}
        onChange={(digits) => onChange({ ...move, digits })}
        onSubmit={() => onCommit(move)}
      />
      {move.digits !== '' && (
        <GuideHand controlId="market-stall/symbol" from={{ x: 32, y: y + 36 }} to={{ x: 184, y: y + 36 }} />
      )}
    </>
  );
}

function Scene(props: Props): ReactNode {
  const { item, itemIndex, move, phase, focus, solvedCount, onChange } = props;
  const { sceneHeight } = useSceneLayout();
  const counterTop = getCounterTop(sceneHeight);
  const isWriting = item.data.task === 'write';
  const pieces = isWriting ? item.data.customerPieces : move.pieces;
  // After a wrongly written price, running totals would give the answer away.
  const isCounted = phase === 'right' || (phase === 'wrong' && !isWriting);
  const mood = getCustomerMood(phase, getAnsweredCents(item.data, move) - getExpectedCents(item.data));
  const isGivingChange = item.data.task === 'change';
  const customerCenter = { x: CUSTOMER_X, y: counterTop - 40 };
  const removePiece = (removedIndex: number): void =>
    onChange({ ...move, pieces: pieces.filter((_, index) => index !== removedIndex) });

  return (
    <>
      <Awning solvedCount={solvedCount} />
      <CustomerQueue itemIndex={itemIndex} mood={mood} />
      <Picture
        source={counter}
        contentFit="fill"
        style={getFrameStyle({
          x: -90,
          y: counterTop,
          width: 540,
          height: sceneHeight - TILL_HEIGHT - counterTop,
        })}
      />
      <Box
        frame={{ x: -6, y: counterTop - SHELF_SIZE.height - 104, width: 80, height: 110 }}
        style={styles.pet}
      >
        <ScenePet width={66 * getFigureScale(sceneHeight)} />
      </Box>
      <Fragment key={itemIndex}>
        <ProductDisplay
          products={item.data.products}
          writtenPrice={isWriting ? formatWrittenPrice(move) : undefined}
        />
        {isGivingChange && phase !== 'right' && (
          <Box
            frame={{ x: CUSTOMER_X - 76, y: counterTop - 50, width: 168, height: 58 }}
            label={`The customer pays ${describePieces(item.data.customerPieces)}`}
          >
            <View style={styles.paymentTray}>
              {item.data.customerPieces.map((piece, index) => (
                <MoneyPiece key={index} denomination={piece} quarterDiameter={52} />
              ))}
            </View>
          </Box>
        )}
        <CounterMoney
          destination={isGivingChange ? customerCenter : getCenter(getRegisterFrame(sceneHeight))}
          pieces={pieces}
          countedCount={isCounted ? pieces.length : (move.countedCount ?? 0)}
          isValueShown={item.hasSupport}
          focus={focus}
          onRemove={isWriting ? undefined : removePiece}
        />
      </Fragment>
      {isWriting ? <PriceControls {...props} /> : <PaymentControls {...props} />}
      <CustomerSpeech mood={mood} />
      <Burst center={customerCenter} size={220} isActive={phase === 'right'} />
    </>
  );
}

const styles = StyleSheet.create({
  pet: { justifyContent: 'flex-end' },
  // Silver coins would blend into the customer's clothes.
  paymentTray: { flexDirection: 'row', padding: 3, borderRadius: radii.small, backgroundColor: palette.ink },
  symbolButton: { borderRadius: radii.pill },
});

export const view: GameView<ShoppingData, ShoppingMove> = { Scene, backdrop, playOutMs: 1500 };
