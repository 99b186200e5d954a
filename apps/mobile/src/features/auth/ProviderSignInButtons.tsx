import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import type { ProviderCredentials, ProviderName } from '@table-tennis/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { SignInProvider } from '../../adapters/signInProviders';
import { useAppRuntime } from '../../runtime/contexts';
import { Banner, Row, Text, useColors } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';

/** The providers that both this build and the server are configured for. */
function useAvailableProviders(): (SignInProvider & { name: ProviderName })[] {
  const { adapters, publicApi } = useAppRuntime();
  const { data } = useQuery({
    queryKey: ['signInProviders'],
    queryFn: () => publicApi.auth.listProviders(),
    retry: true,
  });
  return (data?.providers ?? []).flatMap((name) => {
    const provider = adapters.signInProviders[name];
    return provider === null ? [] : [{ ...provider, name }];
  });
}

export function ProviderSignInButtons(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { publicApi, signIn } = useAppRuntime();
  const getErrorMessage = useErrorMessage();
  const providers = useAvailableProviders();
  const createSession = useMutation({
    mutationFn: (credentials: ProviderCredentials) => publicApi.auth.createSession(credentials),
    onSuccess: signIn,
  });
  const requestCredentials = useMutation({
    mutationFn: (provider: SignInProvider) => provider.requestCredentials(),
    onMutate: () => createSession.reset(),
    onSuccess: (credentials) => {
      if (credentials !== null) createSession.mutate(credentials);
    },
  });
  if (providers.length === 0) return null;

  function startSignIn(provider: SignInProvider): void {
    if (!requestCredentials.isPending && !createSession.isPending) requestCredentials.mutate(provider);
  }

  function getFailureMessage(): string {
    const errorCode = getErrorCode(createSession.error);
    if (requestCredentials.isError || errorCode === 'INVALID_IDENTITY_TOKEN')
      return t`That sign-in didn’t work. Try again, or use your email address.`;
    if (errorCode === 'ACCOUNT_SUSPENDED') return t`This account has been suspended.`;
    return getErrorMessage(createSession.error);
  }

  const labels: Record<ProviderName, string> = { apple: t`Sign in with Apple`, google: t`Sign in with Google` };
  const rule = <View style={{ flex: 1, height: 1, backgroundColor: colors.heroOverlay }} />;
  return (
    <>
      <Row gap={12} style={{ minHeight: 20 }}>
        {rule}
        {createSession.isPending ? (
          <ActivityIndicator aria-label={t`Loading`} color={colors.onHero} />
        ) : (
          <Text variant="caption" color="onHeroMuted">{t`or`}</Text>
        )}
        {rule}
      </Row>
      {(requestCredentials.isError || createSession.isError) && (
        <Banner tone="negative" message={getFailureMessage()} />
      )}
      {providers.map((provider) => (
        <provider.Button key={provider.name} label={labels[provider.name]} onPress={() => startSignIn(provider)} />
      ))}
    </>
  );
}
