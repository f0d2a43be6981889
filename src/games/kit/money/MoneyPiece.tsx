import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as art from '../../../assets/art/us-money';
import { Picture } from '../../../components/Picture';
import { palette, radii } from '../../../styles/theme';
import { SceneText } from '../SceneText';
import {
  DIME,
  DOLLAR,
  FIVE_DOLLARS,
  formatMoney,
  isCoin,
  NICKEL,
  PENNY,
  QUARTER,
  TEN_DOLLARS,
  TWENTY_DOLLARS,
  type Denomination,
} from './denominations';
import { getPieceSize } from './pieceSizes';

const SOURCES: Record<Denomination, number> = {
  [PENNY]: art.penny,
  [NICKEL]: art.nickel,
  [DIME]: art.dime,
  [QUARTER]: art.quarter,
  [DOLLAR]: art.oneDollarBill,
  [FIVE_DOLLARS]: art.fiveDollarBill,
  [TEN_DOLLARS]: art.tenDollarBill,
  [TWENTY_DOLLARS]: art.twentyDollarBill,
};

interface MoneyPieceProps {
  denomination: Denomination;
  /** Sets the scale of all coins, and the height of a bill. */
  quarterDiameter: number;
  /** Captions a coin with its value. A bill already shows its own. */
  isValueShown?: boolean;
  /** Replaces the value caption. */
  runningTotal?: string;
  isFocused?: boolean;
}

/** A US coin or bill. */
export function MoneyPiece({
  denomination,
  quarterDiameter,
  isValueShown,
  runningTotal,
  isFocused,
}: MoneyPieceProps): ReactNode {
  const size = getPieceSize(denomination, quarterDiameter);
  const value = isValueShown && isCoin(denomination) ? formatMoney(denomination) : undefined;
  const caption = runningTotal ?? value;
  return (
    <View style={[size, isCoin(denomination) && styles.coin, isFocused && styles.focused]}>
      <Picture source={SOURCES[denomination]} style={size} />
      {caption !== undefined && (
        <View style={isCoin(denomination) ? styles.coinCaptionRow : styles.billCaptionRow}>
          <SceneText
            size={quarterDiameter > 64 ? 16 : 13}
            style={[styles.caption, runningTotal !== undefined && styles.runningTotal]}
          >
            {caption}
          </SceneText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  coin: { borderRadius: radii.pill },
  focused: { boxShadow: `0 0 0 4px ${palette.gold}` },
  coinCaptionRow: { position: 'absolute', left: -10, right: -10, bottom: -7, alignItems: 'center' },
  // The left end is the part that stays visible when bills overlap.
  billCaptionRow: { position: 'absolute', left: 6, bottom: -7 },
  caption: {
    paddingHorizontal: 4,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: palette.white,
  },
  runningTotal: { backgroundColor: palette.gold },
});
