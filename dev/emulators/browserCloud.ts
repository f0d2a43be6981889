// The preview's only dynamic import of Firebase: code shared by two lazy chunks would be loaded at start-up.
import { browserLocalPersistence } from 'firebase/auth';
import { createEmulatorCloud } from './emulatorCloud';

export const browserCloud = createEmulatorCloud('preview', browserLocalPersistence);
