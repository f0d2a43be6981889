import { getElement } from '../../engine/arrays';
import type { Verdict } from '../types';
import { isSelfIntersecting, listCorners } from './band';
import {
  describeFigure,
  hasTrait,
  isInCategory,
  type BuildData,
  type Category,
  type Figure,
  type Piece,
  type ShapesData,
  type ShapesMove,
  type SortData,
} from './model';

function findNameSlip(figure: Figure, { label }: Category): string | undefined {
  const isSwapped =
    (label.includes('pentagon') && hasTrait(figure, '6-sides')) ||
    (label.includes('hexagon') && hasTrait(figure, '5-sides'));
  return isSwapped ? 'names-swapped' : undefined;
}

function findSortSlip({ figure, rotation }: Piece, bin: Category): string | undefined {
  const isWiderClassExcluded = bin.excluded === 'rectangle' || bin.excluded === '4-sides';
  if (hasTrait(figure, 'square') && isWiderClassExcluded) return 'square-excluded';
  if (hasTrait(figure, 'box') && bin.required === 'cube') return 'box-as-cube';
  if (figure.type === 'flat' && rotation !== 0 && bin.excluded) return 'upright-only';
  return findNameSlip(figure, bin);
}

function judgeSort({ pieces, bins }: SortData, { binIndices }: ShapesMove): Verdict {
  const placements = binIndices.flatMap((binIndex, pieceIndex) =>
    binIndex === null ? [] : [{ piece: getElement(pieces, pieceIndex), bin: getElement(bins, binIndex) }],
  );
  if (placements.length < pieces.length)
    return { outcome: 'incomplete', prompt: 'Move every shape from the belt into a bin first.' };
  const misplaced = placements.find(({ piece, bin }) => !isInCategory(piece.figure, bin));
  if (!misplaced) return { outcome: 'right' };
  const { piece, bin } = misplaced;
  return {
    outcome: 'wrong',
    childAnswer: `a shape with ${describeFigure(piece.figure)} under "${bin.label}"`,
    slipId: findSortSlip(piece, bin),
  };
}

function judgeBuild({ target }: BuildData, { pegs }: ShapesMove): Verdict {
  const corners = listCorners(pegs);
  if (corners.length < 3)
    return { outcome: 'incomplete', prompt: 'Tap more pegs. Stretch the band until it has space inside.' };
  if (isSelfIntersecting(pegs))
    return {
      outcome: 'incomplete',
      prompt:
        'A band that crosses or touches itself is not a shape. Take it off, and go around the pegs in order.',
    };
  const figure: Figure = { type: 'flat', corners };
  if (isInCategory(figure, target)) return { outcome: 'right' };
  const hasCountedPegs = corners.length < pegs.length && target.required === `${pegs.length}-sides`;
  return {
    outcome: 'wrong',
    childAnswer: `a shape with ${describeFigure(figure)}`,
    slipId: hasCountedPegs ? 'counts-pegs' : findNameSlip(figure, target),
  };
}

export function judgeMove(data: ShapesData, move: ShapesMove): Verdict {
  return data.task === 'sort' ? judgeSort(data, move) : judgeBuild(data, move);
}
