import { registerRootComponent } from 'expo';
import { createElement, useState, type ReactNode } from 'react';
import { App } from './App';
import { createDeviceServices } from './src/services/deviceServices';

function DeviceApp(): ReactNode {
  const [services] = useState(createDeviceServices);
  return createElement(App, { services });
}

registerRootComponent(DeviceApp);
