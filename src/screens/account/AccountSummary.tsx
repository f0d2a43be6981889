import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pet } from '../../components/pet/Pet';
import { Section } from '../../components/Section';
import { getPetAppearance } from '../../engine/explorer';
import type { Account } from '../../engine/model';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectExplorers, selectStoredExplorers } from '../../store/selectors';
import { syncRequested } from '../../store/sync/syncSlice';
import { selectSyncStatus } from '../../store/sync/syncStatus';
import { spacing, useTheme } from '../../styles/theme';
import { STATUS_DISPLAYS } from './statusDisplay';

const PROVIDER_DISPLAYS = {
  'apple.com': { icon: 'logo-apple', title: 'Signed in with Apple' },
  'google.com': { icon: 'logo-google', title: 'Signed in with Google' },
} as const;

export function AccountSummary({ account }: { account: Account }): ReactNode {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const explorers = useAppSelector(selectExplorers);
  const hasHiddenExplorers = useAppSelector(selectStoredExplorers).length > explorers.length;
  const { icon, colorToken, title, explanation } = STATUS_DISPLAYS[status];
  return (
    <>
      <Card>
        <ListRow
          {...PROVIDER_DISPLAYS[account.providerId]}
          color={theme.text}
          subtitle={account.email ?? undefined}
        />
        <ListRow icon={icon} color={theme[colorToken]} title={title} subtitle={explanation} />
        {(status === 'waiting' || status === 'refused') && (
          <Button label="Sync now" icon="sync" isCompact onPress={() => dispatch(syncRequested())} />
        )}
      </Card>
      <Section title="Explorers in this account">
        {explorers.map((explorer) => (
          <View key={explorer.profile.id} style={styles.explorer}>
            <Pet appearance={getPetAppearance(explorer)} width={44} isStill />
            <AppText variant="label" style={styles.nickname}>
              {explorer.profile.nickname}
            </AppText>
          </View>
        ))}
        {explorers.length === 0 && (
          <AppText>
            {status === 'synced'
              ? 'None yet. Go back to create the first one.'
              : 'They appear after the first sync.'}
          </AppText>
        )}
        {hasHiddenExplorers && (
          <AppText variant="caption">Explorers from another account are hidden until you sign out.</AppText>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  explorer: { flexDirection: 'row', alignItems: 'center', gap: spacing.small + 4 },
  nickname: { flex: 1 },
});
