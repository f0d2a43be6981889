import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/Page';
import { Pet } from '../../components/pet/Pet';
import { TRICK_IDS } from '../../data/tricks';
import { useAppSelector, usePetAppearance } from '../../store/hooks';
import { selectActiveExplorer } from '../../store/selectors';
import type { TabScreenProps } from '../routes';
import { TrickCard } from './TrickCard';

const STAGGER_MS = 50;

export default function TricksScreen({ navigation }: TabScreenProps<'Tricks'>): ReactNode {
  const pet = usePetAppearance();
  const recentSessions = useAppSelector((state) => selectActiveExplorer(state)?.recentSessions) ?? [];
  return (
    <Page title="Speed Tricks" isTab headerAction={<Pet appearance={pet} width={44} isStill />}>
      <View style={styles.grid}>
        {TRICK_IDS.map((trickId, index) => (
          <TrickCard
            key={trickId}
            trickId={trickId}
            entranceDelayMs={index * STAGGER_MS}
            canSkipLesson={recentSessions.some((session) => session.trickId === trickId)}
            onOpenLesson={() => navigation.navigate('TrickLesson', { trickId })}
            onOpenPractice={() => navigation.navigate('TrickPractice', { trickId })}
          />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 } });
