import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';
import type { AppAdapters } from './adapters/appAdapters';
import { AppProviders } from './features/shell/AppProviders';
import { startFeatureServices } from './features/shell/featureServices';
import { createAppRuntime, type AppRuntime } from './runtime/appRuntime';
import './runtime/polyfills';

/** The runtime starts here, outside React, so that scoring also works when the system starts the app without a screen. */
export function registerApp(adapters: AppAdapters): AppRuntime {
  const runtime = createAppRuntime(adapters, startFeatureServices);
  const routes = require.context('./app', true, /\.tsx$/);

  function App(): ReactNode {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  // RootLayout hides it once the fonts have loaded.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
  return runtime;
}
