import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { useCurrentUserQuery } from './useCurrentUserQuery';

const SESSION_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1_000;

/**
 * Whenever the user has been fetched: renews the session once a day, keeps its name current, and sends
 * this phone's language and time zone. A failed step is repeated after the next fetch.
 */
export function useAccountSync(): void {
  const { adapters, locale, queries, queryClient, session, updateSession } = useUserRuntime();
  const { language } = useStore(locale);
  const { data: user, dataUpdatedAt, isFetchedAfterMount } = useCurrentUserQuery();
  const { mutate: renewSession } = useMutation(
    queries.auth.renewSession.mutationOptions({
      onSuccess: ({ token }) => updateSession({ token, renewedAtMs: adapters.clock.getNowMs() }),
    }),
  );
  const { mutate: saveLocale } = useMutation(
    queries.me.saveLocale.mutationOptions({
      onSuccess: (savedUser) => queryClient.setQueryData(queries.me.get.queryKey(), savedUser),
    }),
  );

  useEffect(() => {
    if (user === undefined) return;
    const { displayName, renewedAtMs } = session.getState();
    const { timeZone } = adapters.getDeviceLocale();

    if (user.displayName !== null && user.displayName !== displayName) updateSession({ displayName: user.displayName });
    // `language` is saved in a separate request, because the server rejects an unsupported `timeZone`.
    if (user.language !== language) saveLocale({ language, timeZone: user.timeZone });
    else if (user.timeZone !== timeZone) saveLocale({ language, timeZone });
    if (isFetchedAfterMount && Math.abs(adapters.clock.getNowMs() - renewedAtMs) > SESSION_RENEWAL_INTERVAL_MS)
      renewSession(undefined);
  }, [user, dataUpdatedAt, isFetchedAfterMount, language, adapters, session, updateSession, saveLocale, renewSession]);
}
