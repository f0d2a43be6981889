import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { App } from '../App';
import type { Services } from '../src/services/types';
import { createDevServices } from './devServices';
import sampleClip from './standIns/sampleClip.mp4';

function DevApp(): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void createDevServices().then(setServices), []);
  return services && <App services={{ ...services, resolveVideoSource: () => sampleClip }} />;
}

registerRootComponent(DevApp);
