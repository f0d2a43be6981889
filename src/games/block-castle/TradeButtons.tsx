import type { ReactNode } from 'react';
import { hammer } from '../../assets/art/block-castle';
import { Picture } from '../../components/Picture';
import { BLOCK_NAMES, type BlockCounts, type Place } from '../kit/baseTen';
import { getCenter, type Frame } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { useSceneState } from '../kit/SceneContext';
import { fuseBlocks, smashBlock, type Trade } from './trades';

interface TradeButtonsProps {
  place: Place;
  blocks: BlockCounts;
  bayFrame: Frame;
  canSmash: boolean;
  /** The trade that the guide hand demonstrates, if the child has not met it yet. */
  guidedTrade: Trade | null;
  onTrade(blocks: BlockCounts): void;
}

/** The fuse and smash buttons on top of a bay. Each appears only while its trade is possible. */
export function TradeButtons({
  place,
  blocks,
  bayFrame,
  canSmash,
  guidedTrade,
  onTrade,
}: TradeButtonsProps): ReactNode {
  const { phase } = useSceneState();
  if (phase !== 'asking') return null;
  const fused = fuseBlocks(blocks, place);
  const smashed = canSmash ? smashBlock(blocks, place) : null;
  // The magnet sits between this bay and the one that it pulls the blocks into.
  const fuseFrame = { x: bayFrame.x - 30, y: bayFrame.y - 48, width: 54, height: 52 };
  const smashFrame = { ...fuseFrame, x: getCenter(bayFrame).x - fuseFrame.width / 2 };
  return (
    <>
      {fused && (
        <SceneButton
          label={`Fuse ten ${place}`}
          icon="magnet"
          variant="primary"
          isLabelHidden
          soundEffect="sparkle"
          frame={fuseFrame}
          onPress={() => onTrade(fused)}
        />
      )}
      {smashed && (
        <SceneButton
          label={`Smash a ${BLOCK_NAMES[place]}`}
          variant="primary"
          isLabelHidden
          soundEffect="smash"
          frame={smashFrame}
          onPress={() => onTrade(smashed)}
        >
          <Picture source={hammer} size={34} />
        </SceneButton>
      )}
      <GuideHand
        controlId="block-castle/fuse"
        from={getCenter(fuseFrame)}
        isVisible={fused !== null && guidedTrade === 'fuse'}
      />
      <GuideHand
        controlId="block-castle/smash"
        from={getCenter(smashFrame)}
        isVisible={smashed !== null && guidedTrade === 'smash'}
      />
    </>
  );
}
