import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import type { GrownUpsScreenProps } from '../routes';

export function AccountScreen({ navigation }: GrownUpsScreenProps<'Account'>): ReactNode {
  return (
    <Page title="Account" onBack={navigation.goBack}>
      <AppText>Everything is saved on this device only.</AppText>
    </Page>
  );
}
