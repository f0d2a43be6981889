import { useState, type ReactNode } from 'react';
import { backdrop } from '../../assets/art/fact-vine';
import { Burst } from '../kit/Burst';
import { getCenter } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneKeypad } from '../kit/SceneKeypad';
import { ScenePet } from '../kit/ScenePet';
import { useSceneLayout } from '../kit/Stage';
import { Tween } from '../kit/Tween';
import { useSoundEffect } from '../kit/useSoundEffect';
import type { GameView, Phase, SceneProps } from '../types';
import { Beanstalk } from './Beanstalk';
import { findDropSlot, getGroundY, getLeafFrame, getSlotCenter } from './layout';
import { LeafSlot } from './LeafSlot';
import {
  canHoldPiece,
  isHiddenSeedWrong,
  listEmptySlots,
  listLeafStatuses,
  setSlot,
  SLOT_IDS,
  type FactVineData,
  type FactVineMove,
  type Piece,
  type SlotAddress,
} from './model';
import { PartWholeBar } from './PartWholeBar';
import { getPieceFrame, SeedPod } from './SeedPod';
import { VineLeaf, type LeafGrowth } from './VineLeaf';

type Props = SceneProps<FactVineData, FactVineMove>;

const PET_SIZE = { width: 66, height: 79 };
const BLOOM_STAGGER_MS = 160;

function listLeafGrowth(data: FactVineData, move: FactVineMove, phase: Phase): LeafGrowth[] {
  if (phase === 'wrong') {
    const statuses = listLeafStatuses(data.seeds, move.leaves);
    return statuses.map((status) =>
      status === 'true' && !isHiddenSeedWrong(data, move) ? 'grown' : 'wilted',
    );
  }
  // The child's own leaves stay young until they are committed, so that trial and error does not pay.
  const provenLeaves = phase === 'right' || phase === 'solution' ? move.leaves : data.leaves;
  return provenLeaves.map((leaf) => (listEmptySlots([leaf]).length === 0 ? 'grown' : 'young'));
}

function Controls({ item, move, phase, focus, onChange, onCommit }: Props): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const { data } = item;
  const emptySlots = listEmptySlots(move.leaves);
  const [nextSlot] = emptySlots;
  if (isKeypadOpen && !nextSlot && phase !== 'solution') {
    return (
      <SceneKeypad
        value={move.digits}
        maxLength={3}
        onChange={(digits) => onChange({ ...move, digits })}
        onSubmit={() => onCommit(move)}
      />
    );
  }

  const plantPiece = (piece: Piece, slot: SlotAddress | undefined): boolean => {
    playEffect(slot ? 'pop' : 'thud');
    if (!slot) return false;
    setIsKeypadOpen(false);
    onChange(setSlot(move, slot, piece));
    return true;
  };
  const needsKeypad = data.hiddenSeed !== null && !nextSlot;
  const hasBar = item.hasSupport || phase === 'solution';
  const buttonFrame = { x: hasBar ? 192 : 100, y: sceneHeight - 70, width: 160, height: 64 };
  return (
    <>
      {hasBar && (
        <PartWholeBar
          frame={{ ...buttonFrame, x: 8, width: 176 }}
          data={data}
          digits={move.digits}
          isFocused={focus === 'parts'}
        />
      )}
      <SceneButton
        label={data.hiddenSeed === null ? 'Grow!' : 'Solve!'}
        icon={data.hiddenSeed === null ? 'water' : 'keypad'}
        soundEffect="splash"
        frame={buttonFrame}
        onPress={() => (needsKeypad ? setIsKeypadOpen(true) : onCommit(move))}
      />
      <SeedPod
        data={data}
        digits={move.digits}
        onTap={(piece) =>
          plantPiece(
            piece,
            emptySlots.find((slot) => canHoldPiece(slot, piece)),
          )
        }
        onDrop={(piece, point) => plantPiece(piece, findDropSlot(piece, point, data.leaves, sceneHeight))}
      />
      {nextSlot ? (
        <GuideHand
          controlId="fact-vine/plant"
          from={getCenter(getPieceFrame(1, data, sceneHeight))}
          to={getSlotCenter(nextSlot, data.leaves.length, sceneHeight)}
        />
      ) : (
        <GuideHand controlId="fact-vine/grow" from={{ x: buttonFrame.x + 124, y: buttonFrame.y + 14 }} />
      )}
    </>
  );
}

function Scene(props: Props): ReactNode {
  const { item, move, phase, focus, solvedCount, onChange } = props;
  const { sceneHeight } = useSceneLayout();
  const groundY = getGroundY(sceneHeight);
  const leafGrowth = listLeafGrowth(item.data, move, phase);
  const leafCount = leafGrowth.length;
  const [nextSlot] = listEmptySlots(move.leaves);
  // The pet climbs to the leaf being filled, slides back to the first wilted one, and reaches the cloud when right.
  const petLeafIndex =
    phase === 'wrong' ? leafGrowth.indexOf('wilted') : (nextSlot?.leafIndex ?? leafCount - 1);
  const petY = phase === 'right' ? 8 : getLeafFrame(petLeafIndex, leafCount, sceneHeight).y - 8;
  const tipY = phase === 'right' ? 0 : getLeafFrame(leafCount - 1, leafCount, sceneHeight).y - 44;

  return (
    <>
      <Beanstalk groundY={groundY} tipY={tipY} solvedCount={solvedCount} />
      {leafGrowth.map((growth, leafIndex) => (
        <VineLeaf
          key={leafIndex}
          frame={getLeafFrame(leafIndex, leafCount, sceneHeight)}
          growth={growth}
          bloomDelayMs={leafIndex * BLOOM_STAGGER_MS}
          isFocused={focus === `leaf-${leafIndex}`}
        >
          {SLOT_IDS.map((slotId) => (
            <LeafSlot
              key={slotId}
              leafIndex={leafIndex}
              slotId={slotId}
              data={item.data}
              move={move}
              isNext={phase === 'asking' && nextSlot?.leafIndex === leafIndex && nextSlot.slotId === slotId}
              onRemove={() => onChange(setSlot(move, { leafIndex, slotId }, null))}
            />
          ))}
        </VineLeaf>
      ))}
      <Tween frame={{ x: 4, y: petY, ...PET_SIZE }} durationMs={600}>
        <ScenePet width={PET_SIZE.width} />
      </Tween>
      <Controls {...props} />
      <Burst center={{ x: 62 + solvedCount * 20, y: 60 }} isActive={phase === 'right'} delayMs={500} />
    </>
  );
}

export const view: GameView<FactVineData, FactVineMove> = { Scene, backdrop, playOutMs: 1500 };
