import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime, UserRuntimeContext } from '../../runtime/contexts';
import { ScreenBannerContext } from '../../ui';
import { ConnectionBanner } from './ConnectionBanner';

/** Renders its children only while a user is signed in, so that they can call `useUserRuntime`. */
export function SignedInScope({ children }: PropsWithChildren): ReactNode {
  const user = useStore(useAppRuntime().user);
  if (user === null) return null;
  return (
    <UserRuntimeContext key={user.userId} value={user}>
      <QueryClientProvider client={user.queryClient}>
        <ScreenBannerContext value={<ConnectionBanner />}>{children}</ScreenBannerContext>
      </QueryClientProvider>
    </UserRuntimeContext>
  );
}
