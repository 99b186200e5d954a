import { useLinkingURL } from 'expo-linking';
import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

// The links of tables, players and clubs, with either the https or the app's own scheme. Messengers append a query.
const SHARED_PATH_PATTERN = /\/(t|p|clubs)\/[\w-]+(?=\/?(?:[?#]|$))/;

/** Opens a link that arrived before sign-in, once the user has signed in and saved a profile. */
export function useDeferredLink(hasProfile: boolean): void {
  const linkUrl = useLinkingURL();
  const isPlayerScreenShown = useSegments()[0] === '(player)';
  const deferredPath = useRef<string | undefined>(undefined);

  const deferLink = useEffectEvent((url: string) => {
    const path = SHARED_PATH_PATTERN.exec(url)?.[0];
    if (!hasProfile && path !== undefined) deferredPath.current = path;
  });
  useEffect(() => {
    if (linkUrl !== null) deferLink(linkUrl);
  }, [linkUrl]);

  useEffect(() => {
    if (!hasProfile || !isPlayerScreenShown || deferredPath.current === undefined) return;
    router.push(deferredPath.current);
    deferredPath.current = undefined;
  }, [hasProfile, isPlayerScreenShown]);
}
