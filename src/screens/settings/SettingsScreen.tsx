import { useSyncExternalStore, type ReactNode } from 'react';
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
        <AccountRow onPress={() => navigation.navigate('Account')} />
      </Section>
      <Section title="Audio">
        <SwitchRow
          icon="chatbubble-ellipses"
          color={theme.primaryText}
          title="Voice"
          subtitle={isVoiceMissing ? 'No reading voice found on this device' : 'Reads every question aloud'}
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
          subtitle="A quiet tune in the background"
          value={settings.music}
          onChange={(music) => dispatch(settingsChanged({ music }))}
        />
      </Section>
      <TimerSetting value={settings.timers} onChange={(timers) => dispatch(settingsChanged({ timers }))} />
    </Page>
  );
}
