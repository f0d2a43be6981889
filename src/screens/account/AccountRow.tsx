import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../styles/theme';

export function AccountRow({ onPress }: { onPress(): void }): ReactNode {
  const theme = useTheme();
  return (
    <ListRow
      icon="cloud"
      color={theme.primaryText}
      title="Account"
      subtitle="Guest: saved on this device only"
      onPress={onPress}
    />
  );
}
