import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAppSelector } from '../../store/hooks';
import { selectSyncStatus } from '../../store/sync/syncStatus';
import { useTheme } from '../../styles/theme';
import { STATUS_DISPLAYS } from './statusDisplay';

export function AccountRow({ onPress }: { onPress(): void }): ReactNode {
  const theme = useTheme();
  const { icon, colorToken, title } = STATUS_DISPLAYS[useAppSelector(selectSyncStatus)];
  return <ListRow icon={icon} color={theme[colorToken]} title="Account" subtitle={title} onPress={onPress} />;
}
