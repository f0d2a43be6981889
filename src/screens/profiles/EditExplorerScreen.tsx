import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Pet } from '../../components/pet/Pet';
import { TextField } from '../../components/TextField';
import { getPetAppearance } from '../../engine/explorer';
import { parseNickname } from '../../engine/nickname';
import { explorerRemoved } from '../../store/familySlice';
import { useAppDispatch } from '../../store/hooks';
import { changeProfile } from '../../store/profileThunks';
import { useTheme } from '../../styles/theme';
import type { GrownUpsScreenProps } from '../routes';
import { useExplorer } from '../useExplorer';
import { DeleteExplorerDialog } from './DeleteExplorerDialog';
import { MissingExplorerPage } from './MissingExplorerPage';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

export function EditExplorerScreen({ navigation, route }: GrownUpsScreenProps<'EditExplorer'>): ReactNode {
  const { profileId } = route.params;
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const explorer = useExplorer(profileId);
  const [input, setInput] = useState(explorer?.profile.nickname ?? '');
  const [error, setError] = useState<string | null>(null);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  if (!explorer) return <MissingExplorerPage onBack={navigation.goBack} />;

  const hasChanges = input.trim() !== explorer.profile.nickname;
  const saveNickname = (): void => {
    const result = parseNickname(input);
    if (!result.isValid) return setError(result.message);
    if (hasChanges) dispatch(changeProfile(profileId, { nickname: result.nickname }));
    navigation.popTo('Profiles');
  };
  const deleteExplorer = (): void => {
    navigation.popTo('Profiles');
    dispatch(explorerRemoved(profileId));
  };

  return (
    <Page
      title="Edit explorer"
      onBack={navigation.goBack}
      footer={<Button label="Save" variant="accent" onPress={saveNickname} />}
    >
      <Card>
        <View style={styles.pet}>
          <Pet appearance={getPetAppearance(explorer)} width={72} isStill />
        </View>
        <TextField
          label="Nickname"
          value={input}
          error={error}
          returnKeyType="done"
          onChangeText={(text) => {
            setInput(text);
            setError(null);
          }}
          onSubmitEditing={saveNickname}
        />
      </Card>
      <Card>
        <ListRow
          icon="trash"
          color={theme.wrongText}
          title="Delete explorer"
          subtitle="Erases progress and rewards"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Card>
      <UnsavedChangesGuard hasChanges={hasChanges} />
      {isDeleteDialogOpen && (
        <DeleteExplorerDialog
          explorer={explorer}
          onConfirm={deleteExplorer}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ pet: { alignItems: 'center' } });
