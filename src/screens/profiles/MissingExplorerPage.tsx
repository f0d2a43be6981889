import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';

/** Replaces a screen whose explorer was deleted while it was open. */
export function MissingExplorerPage({ onBack }: { onBack(): void }): ReactNode {
  return (
    <Page title="Explorer" onBack={onBack} isCentered>
      <AppText isCentered>This explorer has been deleted.</AppText>
    </Page>
  );
}
