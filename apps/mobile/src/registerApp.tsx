import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from './App';
import { createServices } from './services/createServices';
import type { Device } from './services/Device';

/** Starts the app on `device`. Each entry calls this once. */
export function registerApp(device: Device): void {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices(device);
  registerRootComponent(() => <App services={services} />);
}
