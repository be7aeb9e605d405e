import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { AppProvider } from '@/api/app-provider';
import { createAppContext } from '@/api/store';
import { RouterRoot } from '@/router-root';
import type { Services } from '@/types/services';

/** Returns the root component. The entry point supplies every native capability in `services`. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const app = createAppContext(services);

  return function App(): ReactNode {
    return (
      <AppProvider value={app}>
        <RouterRoot />
      </AppProvider>
    );
  };
}
