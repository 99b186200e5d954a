import { I18nProvider } from '@lingui/react';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import type { AppRuntime } from '../../runtime/appRuntime';
import { AppRuntimeContext } from '../../runtime/contexts';
import { ColorSchemeScope } from '../../ui';

export function AppProviders({ runtime, children }: PropsWithChildren<{ runtime: AppRuntime }>): ReactNode {
  const { i18n } = useStore(runtime.locale);
  // Serves the sign-in screens. SignedInScope provides each user's own client.
  const [signedOutQueryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } }),
  );

  return (
    <AppRuntimeContext value={runtime}>
      <I18nProvider i18n={i18n}>
        <QueryClientProvider client={signedOutQueryClient}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ColorSchemeScope>{children}</ColorSchemeScope>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nProvider>
    </AppRuntimeContext>
  );
}
