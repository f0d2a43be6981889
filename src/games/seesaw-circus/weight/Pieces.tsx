import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as art from '../../../assets/art/seesaw-circus';
import { AnimatedView } from '../../../components/AnimatedView';
import { Picture } from '../../../components/Picture';
import { palette, radii } from '../../../styles/theme';
import { Box } from '../../kit/Box';
import { SceneText } from '../../kit/SceneText';
import { LOAD_SIZE } from '../layout';
import { UNIT_SYMBOLS, type Piece, type PropId, type Unit, type Weight } from './model';

export const PROP_SOURCES: Record<PropId, number> = art;
/** The number of weights that fit on a seat. */
export const SEAT_CAPACITIES: Record<Unit, number> = { block: 20, gram: 12, kilogram: 12 };

const WEIGHT_SOURCES: Record<Unit, number> = {
  block: art.block,
  gram: art.gramWeight,
  kilogram: art.kilogramWeight,
};
/** Five blocks fill a row, so that a child can count them by fives. */
const BLOCK_SIZE = 25;

export function WeightPiece({ weight: { amount, unit }, size }: { weight: Weight; size: number }): ReactNode {
  const color = unit === 'gram' ? palette.ink : palette.white;
  // Spelled out, because a lone "g" under a number reads as a 9.
  const gramName = amount === 1 ? 'gram' : 'grams';
  return (
    <View>
      <Picture source={WEIGHT_SOURCES[unit]} size={size} />
      {unit !== 'block' && (
        <Box frame={{ x: 0, y: size * 0.2, width: size, height: size * 0.74 }}>
          <SceneText size={size * 0.37} color={color} style={{ lineHeight: size * 0.4 }}>
            {amount}
          </SceneText>
          <SceneText size={size * 0.26} color={color} style={{ lineHeight: size * 0.3 }}>
            {unit === 'gram' ? gramName : UNIT_SYMBOLS[unit]}
          </SceneText>
        </Box>
      )}
    </View>
  );
}

function getWeightSize({ unit }: Weight, pieceCount: number): number {
  if (unit === 'block') return BLOCK_SIZE;
  if (pieceCount === 1) return 80;
  return pieceCount <= 4 ? 60 : 41;
}

/** Stacks pieces on a seat in rows, from the bottom up. */
export function PieceStack({ pieces }: { pieces: Piece[] }): ReactNode {
  return (
    <View style={styles.stack}>
      {pieces.map((piece, index) =>
        'id' in piece ? (
          <AnimatedView key={`${index}/${piece.id}`} animation="popIn" style={styles.prop}>
            <Picture source={PROP_SOURCES[piece.id]} size={piece.size} />
            {piece.tag !== undefined && (
              <View style={styles.tag}>
                <SceneText size={piece.size / 4 + 1}>{piece.tag}</SceneText>
              </View>
            )}
          </AnimatedView>
        ) : (
          <AnimatedView key={index} animation="popIn">
            <WeightPiece weight={piece} size={getWeightSize(piece, pieces.length)} />
          </AnimatedView>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    width: LOAD_SIZE.width,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  // The negative margin cancels the transparent padding of the emoji art.
  prop: { alignItems: 'center', marginBottom: -4 },
  tag: {
    position: 'absolute',
    bottom: 5,
    minWidth: 26,
    paddingHorizontal: 3,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: palette.accentEdge,
    backgroundColor: palette.white,
  },
});
