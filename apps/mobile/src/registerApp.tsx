import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { AppAdapters } from './adapters/appAdapters';
import { AppProviders } from './features/shell/AppProviders';
import { startFeatureServices } from './features/shell/featureServices';
import { createAppRuntime, type AppRuntime } from './runtime/appRuntime';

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

  registerRootComponent(App);
  return runtime;
}
