import { createLocalServices } from './localServices';
import { listSignInProviders } from './signIn/providers';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    ...createLocalServices(),
    signInProviders: listSignInProviders(),
    loadCloud: async () => (await import('./cloud/deviceCloud')).deviceCloud,
  };
}
