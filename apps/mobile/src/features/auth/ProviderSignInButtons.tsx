import { useLingui } from '@lingui/react/macro';
import { EmailCodeRequiredErrorSchema, type ProviderCredentials, type ProviderName } from '@table-tennis/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import * as v from 'valibot';
import type { SignInProvider } from '../../adapters/signInProviders';
import { useAppRuntime } from '../../runtime/contexts';
import { Row, Text, useColors } from '../../ui';
import { ProviderFailureBanner, SignInErrorBanner } from './SignInErrorBanner';
import { useSendCodeMutation, type SentCode } from './useSendCodeMutation';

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

export function ProviderSignInButtons({ onCodeSent }: { onCodeSent: (sentCode: SentCode) => void }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { publicApi, signIn } = useAppRuntime();
  const providers = useAvailableProviders();
  const sendCode = useSendCodeMutation();
  const createSession = useMutation({
    async mutationFn(providerCredentials: ProviderCredentials) {
      try {
        signIn(await publicApi.auth.createSession(providerCredentials));
      } catch (error) {
        if (!v.is(EmailCodeRequiredErrorSchema, error)) throw error;
        const { email } = error.data;
        onCodeSent({ email, kind: await sendCode.mutateAsync(email), providerCredentials });
      }
    },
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
      {requestCredentials.isError && <ProviderFailureBanner />}
      {createSession.isError && <SignInErrorBanner error={createSession.error} />}
      {providers.map((provider) => (
        <provider.Button key={provider.name} label={labels[provider.name]} onPress={() => startSignIn(provider)} />
      ))}
    </>
  );
}
