import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { backdrop } from '../../assets/art/market-stall';
import { sumValues } from '../../engine/arrays';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { GuideHand } from '../kit/GuideHand';
import { formatMoney, isBill, sortPieces, type Denomination } from '../kit/money/denominations';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { ScenePet } from '../kit/ScenePet';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, SceneProps } from '../types';
import { Awning } from './Awning';
import { CashDrawer } from './CashDrawer';
import { CounterMat } from './CounterMat';
import { CustomerBubble } from './CustomerBubble';
import { CustomerQueue } from './CustomerQueue';
import { getCounterTop, getDrawerFrame, getFigureScale, getSignTop, hasRoomOnMat } from './layout';
import { formatWrittenPrice, type ShoppingData, type ShoppingMove } from './model';
import { ProductDisplay } from './ProductDisplay';

type Props = SceneProps<ShoppingData, ShoppingMove>;

// Each button sits on the side of the sign where its symbol is written.
const SYMBOL_BUTTONS = [
  { symbol: '$', label: 'Dollar sign', x: 42 },
  { symbol: '¢', label: 'Cent sign', x: 254 },
] as const;

function PaymentControls({ item, move, phase, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const { task, denominations } = item.data;
  const counterCents = sumValues(move.pieces);
  const isRevealed = phase === 'right' || phase === 'wrong' || phase === 'solution';
  const addPiece = (piece: Denomination): boolean => {
    if (!hasRoomOnMat(move.pieces, piece, denominations)) {
      playEffect('thud');
      return false;
    }
    playEffect(isBill(piece) ? 'whoosh' : 'clink');
    onChange({ ...move, pieces: sortPieces([...move.pieces, piece]) });
    return true;
  };
  return (
    <>
      <CustomerBubble data={item.data} counterCents={counterCents} />
      {(isRevealed || item.level === 1) && counterCents > 0 && (
        <AnswerSign
          frame={{ x: 14, y: getSignTop(sceneHeight), width: 192, height: 48 }}
          text={formatMoney(counterCents)}
          fontSize={24}
        />
      )}
      <SceneButton
        label={task === 'change' ? 'Give!' : 'Pay!'}
        icon="checkmark-sharp"
        soundEffect={null}
        frame={{ ...getDrawerFrame(sceneHeight), x: 268, width: 86 }}
        style={styles.commitButton}
        onPress={() => onCommit(move)}
      />
      <CashDrawer denominations={denominations} isValueShown={item.hasSupport} onTake={addPiece} />
    </>
  );
}

function PriceControls({ move, onChange, onCommit }: Props): ReactNode {
  const y = getSignTop(useSceneLayout().sceneHeight);
  return (
    <>
      <AnswerSign frame={{ x: 112, y, width: 136, height: 52 }} text={formatWrittenPrice(move)} />
      {SYMBOL_BUTTONS.map(({ symbol, label, x }) => (
        <SceneButton
          key={symbol}
          label={label}
          isLabelHidden
          variant={move.symbol === symbol ? 'primary' : 'neutral'}
          soundEffect="pop"
          frame={{ x, y, width: 64, height: 52 }}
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
        <GuideHand controlId="market-stall/symbol" from={{ x: 74, y: y + 36 }} to={{ x: 286, y: y + 36 }} />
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
  const removePiece = (removedIndex: number): void =>
    onChange({ ...move, pieces: pieces.filter((_, index) => index !== removedIndex) });

  return (
    <>
      <Awning solvedCount={solvedCount} />
      <CustomerQueue itemIndex={itemIndex} />
      <Box frame={{ x: 0, y: counterTop - 120, width: 94, height: 122 }} style={styles.pet}>
        <ScenePet width={76 * getFigureScale(sceneHeight)} />
      </Box>
      <Fragment key={itemIndex}>
        <ProductDisplay products={item.data.products} isPriceShown={!isWriting || phase === 'right'} />
        <CounterMat
          pieces={pieces}
          countedCount={isCounted ? pieces.length : (move.countedCount ?? 0)}
          isValueShown={item.hasSupport}
          focus={focus}
          onRemove={isWriting ? undefined : removePiece}
        />
      </Fragment>
      {isWriting ? <PriceControls {...props} /> : <PaymentControls {...props} />}
      <Burst center={{ x: 280, y: counterTop - 50 }} isActive={phase === 'right'} />
    </>
  );
}

const styles = StyleSheet.create({
  pet: { justifyContent: 'flex-end' },
  commitButton: { flexDirection: 'column', gap: 0 },
});

export const view: GameView<ShoppingData, ShoppingMove> = { Scene, backdrop, playOutMs: 1400 };
