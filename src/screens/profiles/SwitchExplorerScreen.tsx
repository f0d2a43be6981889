import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Pet } from '../../components/pet/Pet';
import { useIsTextLarge } from '../../components/textScale';
import { Touchable } from '../../components/Touchable';
import { useNarration } from '../../components/useNarration';
import { PET_NAMES } from '../../data/pets';
import { getPetAppearance } from '../../engine/explorer';
import { explorerSelected } from '../../store/familySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveExplorer, selectExplorers } from '../../store/selectors';
import { MAX_CONTENT_WIDTH, palette, radii, spacing, useTheme } from '../../styles/theme';
import type { RootScreenProps } from '../routes';

export default function SwitchExplorerScreen({ navigation }: RootScreenProps<'SwitchExplorer'>): ReactNode {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const explorers = useAppSelector(selectExplorers);
  const activeExplorer = useAppSelector(selectActiveExplorer);
  const petWidth = 0.3 * Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const cardWidth = useIsTextLarge() ? '100%' : '47%';
  useNarration('Who is playing? Tap your pet.');

  const selectExplorer = (profileId: string): void => {
    dispatch(explorerSelected(profileId));
    navigation.popTo('Tabs', { screen: 'Map' });
  };

  return (
    <Page title="Who is playing?" onBack={navigation.goBack} isCentered>
      <View style={styles.grid}>
        {explorers.map((explorer) => {
          const { id, nickname, petId } = explorer.profile;
          const isActive = explorer === activeExplorer;
          const colors = isActive
            ? { backgroundColor: theme.accentTint, borderColor: palette.accent }
            : { backgroundColor: theme.card, borderColor: theme.border };
          return (
            <Touchable
              key={id}
              label={`${nickname}, ${PET_NAMES[petId]}${isActive ? ', playing now' : ''}`}
              soundEffect="pop"
              style={[styles.card, colors, { width: cardWidth }]}
              onPress={() => selectExplorer(id)}
            >
              <View
                style={[
                  styles.halo,
                  { width: 1.1 * petWidth, backgroundColor: isActive ? palette.gold : theme.primaryTint },
                ]}
              />
              <Pet appearance={getPetAppearance(explorer)} width={petWidth} isStill={!isActive} />
              <AppText variant="heading" isCentered style={styles.nickname}>
                {nickname}
              </AppText>
              {isActive && (
                <View style={styles.checkmark}>
                  <Icon name="checkmark-circle" color={theme.accentText} size={30} />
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 12 },
  card: {
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.small,
    paddingBottom: 12,
    borderRadius: radii.large,
    borderWidth: 2,
    borderBottomWidth: 6,
  },
  halo: { position: 'absolute', top: 24, aspectRatio: 1, borderRadius: radii.pill },
  nickname: { alignSelf: 'stretch' },
  checkmark: { position: 'absolute', top: 4, right: 4 },
});
