import type { IconName } from '../../components/Icon';
import type { SyncStatus } from '../../store/sync/syncSlice';

interface StatusDisplay {
  icon: IconName;
  colorToken: 'primaryText' | 'rightText' | 'accentText' | 'wrongText';
  title: string;
  explanation: string;
}

export const STATUS_DISPLAYS: Record<SyncStatus | 'guest', StatusDisplay> = {
  guest: {
    icon: 'cloud-outline',
    colorToken: 'primaryText',
    title: 'Guest: saved on this device only',
    explanation: 'Numberpaw works fully without an account.',
  },
  syncing: {
    icon: 'sync',
    colorToken: 'primaryText',
    title: 'Syncing…',
    explanation: 'Children can keep playing meanwhile.',
  },
  synced: {
    icon: 'cloud-done',
    colorToken: 'rightText',
    title: 'Synced',
    explanation: 'All progress is saved in your account.',
  },
  waiting: {
    icon: 'time',
    colorToken: 'accentText',
    title: 'Waiting to sync',
    explanation: 'Progress is safe on this device, and uploads by itself when there is a connection.',
  },
  refused: {
    icon: 'alert-circle',
    colorToken: 'wrongText',
    title: 'Some changes could not sync',
    explanation: 'They are safe on this device, and Numberpaw keeps trying. Updating the app may help.',
  },
  'update-required': {
    icon: 'arrow-up-circle',
    colorToken: 'wrongText',
    title: 'Update Numberpaw to sync',
    explanation: 'Another device uses a newer version. Progress is safe on this device until you update.',
  },
  'sign-in-required': {
    icon: 'log-in',
    colorToken: 'wrongText',
    title: 'Sign in again to sync',
    explanation: 'Your sign-in has ended. Progress is safe on this device.',
  },
};
