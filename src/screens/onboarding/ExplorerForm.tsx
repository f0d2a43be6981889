import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Pet } from '../../components/pet/Pet';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { PET_IDS, PET_NAMES, type PetId } from '../../data/pets';
import { parseNickname } from '../../engine/nickname';
import { MAX_CONTENT_WIDTH, palette, radii, spacing, useTheme } from '../../styles/theme';
import { UnsavedChangesGuard } from '../profiles/UnsavedChangesGuard';
import { PetBanner } from './PetBanner';

interface ExplorerFormProps {
  title: string;
  submitLabel: string;
  onSubmit(nickname: string, petId: PetId): void;
  onBack?(): void;
  /** Rendered under the submit button. */
  secondaryAction?: ReactNode;
}

export function ExplorerForm({
  title,
  submitLabel,
  onSubmit,
  onBack,
  secondaryAction,
}: ExplorerFormProps): ReactNode {
  const theme = useTheme();
  const petWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) / 6.6;
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [selectedPetId, setSelectedPetId] = useState<PetId>('kitty');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const submitForm = (): void => {
    const result = parseNickname(input);
    if (!result.isValid) {
      setError(result.message);
      // Brings the field back into view when the child has scrolled down to the pets.
      inputRef.current?.focus();
      return;
    }
    setIsSubmitted(true);
    onSubmit(result.nickname, selectedPetId);
  };
  const changeInput = (text: string): void => {
    setInput(text);
    setError(null);
  };

  const footer = (
    <>
      <Button label={submitLabel} icon="paw" variant="accent" disabled={isSubmitted} onPress={submitForm} />
      {secondaryAction}
    </>
  );
  return (
    <Page title={title} onBack={onBack} footer={footer}>
      <TextField
        ref={inputRef}
        label="Nickname"
        placeholder="Type a name"
        value={input}
        error={error}
        returnKeyType="done"
        onChangeText={changeInput}
      />
      {onBack && <UnsavedChangesGuard hasChanges={input.trim() !== ''} />}
      <PetBanner petId={selectedPetId} />
      <View role="radiogroup" aria-label="Pick a pet" style={styles.grid}>
        {PET_IDS.map((petId) => {
          const isSelected = petId === selectedPetId;
          const colors = isSelected
            ? { backgroundColor: theme.accentTint, borderColor: palette.accent }
            : { backgroundColor: theme.card, borderColor: theme.border };
          return (
            <Touchable
              key={petId}
              role="radio"
              aria-checked={isSelected}
              label={PET_NAMES[petId]}
              soundEffect="pop"
              style={[styles.option, colors]}
              onPress={() => setSelectedPetId(petId)}
            >
              <Pet appearance={{ petId }} width={petWidth} mood={isSelected ? 'cheering' : 'idle'} isStill />
              <AppText variant="label" maxFontSizeMultiplier={1.1}>
                {PET_NAMES[petId]}
              </AppText>
              {isSelected && (
                <View style={styles.tick}>
                  <Icon name="checkmark-circle" color={theme.accentText} size={22} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  option: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: radii.medium,
    borderWidth: 2,
    borderBottomWidth: 4,
  },
  tick: { position: 'absolute', top: 1, right: 1 },
});
