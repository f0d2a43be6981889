import type { ReactNode } from 'react';
import { hammer } from '../../assets/art/block-castle';
import { Picture } from '../../components/Picture';
import { BLOCK_NAMES, type BlockCounts, type Place } from '../kit/baseTen';
import { getCenter, type Frame } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { useSceneState } from '../kit/SceneContext';
import { fuseBlocks, smashBlock } from './trades';

interface TradeButtonsProps {
  place: Place;
  blocks: BlockCounts;
  bayFrame: Frame;
  canSmash: boolean;
  onTrade(blocks: BlockCounts): void;
}

/** The fuse and smash buttons on top of a bay. Each appears only while its trade is possible. */
export function TradeButtons({ place, blocks, bayFrame, canSmash, onTrade }: TradeButtonsProps): ReactNode {
  const { phase } = useSceneState();
  if (phase !== 'asking') return null;
  const fused = fuseBlocks(blocks, place);
  const smashed = canSmash ? smashBlock(blocks, place) : null;
  const fuseFrame = { x: bayFrame.x, y: bayFrame.y - 46, width: 54, height: 50 };
  const smashFrame = { ...fuseFrame, x: bayFrame.x + bayFrame.width - fuseFrame.width };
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
      {fused && <GuideHand controlId="block-castle/fuse" from={getCenter(fuseFrame)} />}
      {smashed && place === 'tens' && (
        <GuideHand controlId="block-castle/smash" from={getCenter(smashFrame)} />
      )}
    </>
  );
}
