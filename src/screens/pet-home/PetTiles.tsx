import type { ReactNode } from 'react';
import { lock } from '../../assets/art/common';
import { AppText } from '../../components/AppText';
import { Pet } from '../../components/pet/Pet';
import { Picture } from '../../components/Picture';
import { PET_NAMES, type PetId } from '../../data/pets';
import type { Explorer } from '../../engine/model';
import { listLockedPets } from '../../engine/petCollection';
import { formatCount } from '../../engine/words';
import { useTheme } from '../../styles/theme';
import { SECTIONS } from './sections';
import { Tile } from './Tile';

const PET_WIDTH = 64;

interface PetTilesProps {
  explorer: Explorer;
  onChoose(petId: PetId): void;
  onExplain(message: string): void;
}

export function PetTiles({ explorer, onChoose, onExplain }: PetTilesProps): ReactNode {
  const theme = useTheme();
  const joinedTiles = explorer.profile.petIds.map((petId) => {
    const isCompanion = petId === explorer.profile.petId;
    const status = isCompanion ? 'With you' : 'Pick me!';
    return (
      <Tile
        key={petId}
        title={PET_NAMES[petId]}
        label={`${PET_NAMES[petId]}, ${status}`}
        art={
          <Pet appearance={{ petId }} width={PET_WIDTH} mood={isCompanion ? 'cheering' : 'idle'} isStill />
        }
        color={SECTIONS.pets.color}
        isChecked={isCompanion}
        soundEffect="sparkle"
        onPress={() => onChoose(petId)}
      >
        <AppText variant="caption">{status}</AppText>
      </Tile>
    );
  });
  const lockedTiles = listLockedPets(explorer).map(({ petId, missingSkillCount }, index) => {
    const goal = `Win 3 stars in ${formatCount(missingSkillCount, 'more skill')}`;
    return (
      <Tile
        key={petId}
        title={PET_NAMES[petId]}
        label={`${PET_NAMES[petId]}, locked. ${goal}`}
        art={<Pet appearance={{ petId }} width={PET_WIDTH} mood="asleep" isStill />}
        color={SECTIONS.pets.color}
        isFaded
        onPress={() => onExplain(`${goal}, and ${PET_NAMES[petId]} joins us!`)}
      >
        {index === 0 ? (
          <AppText variant="label" color={theme.accentText}>
            Joins next!
          </AppText>
        ) : (
          <Picture source={lock} size={20} />
        )}
        <AppText variant="caption" isCentered>
          {goal}
        </AppText>
      </Tile>
    );
  });
  return [...joinedTiles, ...lockedTiles];
}
