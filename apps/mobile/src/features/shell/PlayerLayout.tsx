import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { useAccountSync } from '../me/useAccountSync';
import { NotificationHandler } from '../notifications/NotificationHandler';
import { startServerSync } from './serverSync';
import { SignedInScope } from './SignedInScope';

function PlayerStack(): ReactNode {
  const user = useUserRuntime();
  useEffect(() => startServerSync(user), [user]);
  useAccountSync();

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="new-match" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="subscription" options={{ animation: 'slide_from_bottom' }} />
        {/* A swipe near the edge of a score half must not close the match. */}
        <Stack.Screen
          name="matches/[matchId]/live"
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
      </Stack>
      <NotificationHandler />
    </>
  );
}

export function PlayerLayout(): ReactNode {
  return (
    <SignedInScope>
      <PlayerStack />
    </SignedInScope>
  );
}
