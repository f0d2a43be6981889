import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Page } from '../../components/Page';
import { Pet } from '../../components/pet/Pet';
import { PictureRow } from '../../components/PictureRow';
import { getPetAppearance, MAX_EXPLORER_COUNT } from '../../engine/explorer';
import { countMasteredSkills } from '../../engine/unlocks';
import { formatCount } from '../../engine/words';
import { useAppSelector } from '../../store/hooks';
import { selectExplorers } from '../../store/selectors';
import type { GrownUpsScreenProps } from '../routes';

export function ProfilesScreen({ navigation }: GrownUpsScreenProps<'Profiles'>): ReactNode {
  const explorers = useAppSelector(selectExplorers);
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);

  const closeLimitDialog = (): void => setIsLimitDialogOpen(false);
  const handleAddPress = (): void => {
    if (explorers.length >= MAX_EXPLORER_COUNT) setIsLimitDialogOpen(true);
    else navigation.navigate('AddExplorer');
  };

  return (
    <Page
      title="Explorers"
      onBack={navigation.goBack}
      footer={<Button label="Add an explorer" icon="add" variant="accent" onPress={handleAddPress} />}
    >
      <AppText variant="caption">
        Each child has their own levels, coins and pets. To take turns, they tap the name at the top of the
        Map.
      </AppText>
      <Card>
        {explorers.map((explorer) => (
          <PictureRow
            key={explorer.profile.id}
            picture={<Pet appearance={getPetAppearance(explorer)} width={42} isStill />}
            title={explorer.profile.nickname}
            subtitle={`${formatCount(countMasteredSkills(explorer), 'skill')} mastered`}
            onPress={() => navigation.navigate('EditExplorer', { profileId: explorer.profile.id })}
          />
        ))}
      </Card>
      {isLimitDialogOpen && (
        <Dialog
          title="No room for more"
          message={`Numberpaw holds up to ${MAX_EXPLORER_COUNT} explorers. Delete one to add another.`}
          actions={[{ label: 'OK', onPress: closeLimitDialog }]}
          onDismiss={closeLimitDialog}
        />
      )}
    </Page>
  );
}
