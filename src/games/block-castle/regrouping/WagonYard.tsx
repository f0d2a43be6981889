import type { ReactNode } from 'react';
import type { Place } from '../../kit/baseTen';
import { getCenter } from '../../kit/geometry';
import { GuideHand } from '../../kit/GuideHand';
import { SceneButton } from '../../kit/SceneButton';
import { useSceneLayout } from '../../kit/Stage';
import { useSoundEffect } from '../../kit/useSoundEffect';
import type { SceneProps } from '../../types';
import { getBayFrame } from '../layout';
import type { RegroupingData, RegroupingMove } from './model';
import {
  createInitialMove,
  findNeededTrade,
  listPendingCounts,
  PLACES_FROM_ONES,
  transferLoad,
} from './site';
import { getWagonFrame, Wagon } from './Wagon';

type WagonYardProps = Pick<
  SceneProps<RegroupingData, RegroupingMove>,
  'item' | 'move' | 'onChange' | 'onCommit'
>;

/** The controls under the site until the keypad opens. */
export function WagonYard({ item: { data }, move, onChange, onCommit }: WagonYardProps): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const playEffect = useSoundEffect();
  const { places } = data;
  const buttonRow = { y: sceneHeight - 57, height: 50 };
  const guidedPlace = PLACES_FROM_ONES.find((place) => listPendingCounts(move, place).length > 0) ?? 'ones';
  const guidedBayFrame = getBayFrame(places.indexOf(guidedPlace), places.length, sceneHeight);

  const handleTransfer = (place: Place): void => {
    const nextMove = transferLoad(data, move, place);
    playEffect(nextMove.blockedPlace ? 'thud' : 'whoosh');
    // A move without digits is judged incomplete, so committing it only shows and speaks the prompt.
    if (nextMove.blockedPlace) onCommit(nextMove);
    else onChange(nextMove);
  };

  return (
    <>
      {places.map((place, index) => (
        <Wagon
          key={place}
          data={data}
          move={move}
          place={place}
          bayFrame={getBayFrame(index, places.length, sceneHeight)}
          onTransfer={() => handleTransfer(place)}
        />
      ))}
      <SceneButton
        label="Start over"
        icon="arrow-undo"
        variant="neutral"
        soundEffect="undo"
        frame={{ ...buttonRow, x: 84, width: 130 }}
        onPress={() => onChange(createInitialMove(data))}
      />
      <SceneButton
        label="I know it!"
        icon="keypad"
        variant="neutral"
        frame={{ ...buttonRow, x: 222, width: 130 }}
        onPress={() => onChange({ ...move, isKeypadRequested: true, blockedPlace: undefined })}
      />
      <GuideHand
        controlId="block-castle/wagon"
        from={getCenter(getWagonFrame(guidedBayFrame))}
        to={getCenter(guidedBayFrame)}
        isVisible={!findNeededTrade(data, move)}
      />
    </>
  );
}
