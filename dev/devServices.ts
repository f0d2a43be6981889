import { Platform } from 'react-native';
import { createLocalServices } from '../src/services/localServices';
import type { Services } from '../src/services/types';
import { deferMusicUntilInput } from './standIns/browserSound';
import { browserSecureStorage } from './standIns/browserSecureStorage';
import { SAMPLE_PROVIDERS } from './standIns/sampleProviders';

/** Reads `scenario`, `level` and `seed` from the page's query string. */
async function createBrowserServices(deviceServices: Services): Promise<Services> {
  const url = new URL(window.location.href);
  const { scenario, level, seed } = Object.fromEntries(url.searchParams);
  const services = {
    ...deviceServices,
    secureStorage: browserSecureStorage,
    sound: deferMusicUntilInput(deviceServices.sound),
    signInProviders: SAMPLE_PROVIDERS,
  };

  if (seed) {
    let nextSeed = Number(seed);
    services.createSeed = () => nextSeed++;
  }
  if (scenario) {
    const { loadScenario } = await import('./scenarios/loadScenario');
    services.storage = await loadScenario(scenario, { level: Number(level ?? 1) }, deviceServices.storage);
    // A reload then keeps what was played instead of loading the scenario again.
    url.searchParams.delete('scenario');
    window.history.replaceState(null, '', url);
  }
  return services;
}

export async function createDevServices(): Promise<Services> {
  const deviceServices: Services = {
    ...createLocalServices(),
    // The emulators listen on loopback only, so a phone previews as a guest.
    signInProviders: [],
    loadCloud: async () => (await import('./emulators/browserCloud')).browserCloud,
  };
  return Platform.OS === 'web' ? createBrowserServices(deviceServices) : deviceServices;
}
