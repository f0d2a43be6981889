import { useSyncExternalStore, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useServices } from '../../services/ServicesContext';
import { settingsChanged } from '../../store/familySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { useTheme } from '../../styles/theme';
import { AccountRow } from '../account/AccountRow';
import type { GrownUpsScreenProps } from '../routes';
import { SwitchRow } from './SwitchRow';
import { TimerSetting } from './TimerSetting';

export function SettingsScreen({ navigation }: GrownUpsScreenProps<'Settings'>): ReactNode {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { speech } = useServices();
  const isSpeechAvailable = useSyncExternalStore(speech.subscribe, speech.isAvailable);
  const isVoiceMissing = settings.voice && !isSpeechAvailable;
  return (
    <Page title="Settings" onBack={navigation.goBack}>
      <Section title="Family">
        <ListRow
          icon="paw"
          color={theme.accentText}
          title="Explorers"
          subtitle="Add, rename or delete a profile"
          onPress={() => navigation.navigate('Profiles')}
        />
        <AccountRow onPress={() => navigation.navigate('Account')} />
      </Section>
      <Section title="Audio">
        <SwitchRow
          icon="chatbubble-ellipses"
          color={theme.primaryText}
          title="Voice"
          subtitle={isVoiceMissing ? 'This device has no voice' : 'Reads every question aloud'}
          value={settings.voice}
          onChange={(voice) => dispatch(settingsChanged({ voice }))}
        />
        <SwitchRow
          icon="volume-high"
          color={theme.accentText}
          title="Sound"
          subtitle="Taps, coins and cheers"
          value={settings.sound}
          onChange={(sound) => dispatch(settingsChanged({ sound }))}
        />
        <SwitchRow
          icon="musical-notes"
          color={theme.rightText}
          title="Music"
          subtitle="A quiet background tune"
          value={settings.music}
          onChange={(music) => dispatch(settingsChanged({ music }))}
        />
      </Section>
      <TimerSetting value={settings.timers} onChange={(timers) => dispatch(settingsChanged({ timers }))} />
      <Section title="About">
        <ListRow
          icon="shield-checkmark"
          color={theme.rightText}
          title="Privacy"
          subtitle="No ads, purchases or tracking"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="heart"
          color={theme.wrongText}
          title="Credits"
          subtitle="Art, type, sound and videos"
          onPress={() => navigation.navigate('Credits')}
        />
      </Section>
    </Page>
  );
}
