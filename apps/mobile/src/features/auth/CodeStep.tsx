import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import { SIGN_IN_CODE_RESEND_SECONDS, EmailCodeSchema } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import * as v from 'valibot';
import { useAppRuntime } from '../../runtime/contexts';
import { Banner, Button, DisplayText, FONTS, Text, TextButton, TextField, useWindowClass } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { useNowMs } from '../common/time';
import { useSendCodeMutation } from './useSendCodeMutation';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useLingui();
  const { publicApi, signIn } = useAppRuntime();
  const getErrorMessage = useErrorMessage();
  const { isShort } = useWindowClass();
  const [code, setCode] = useState('');
  const createSession = useMutation({
    mutationFn: (typedCode: string) => publicApi.auth.createSession({ provider: 'email', email, code: typedCode }),
    onSuccess: signIn,
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function handleCodeChange(typedCode: string): void {
    setCode(typedCode);
    if (createSession.isPending) return;
    if (isCompleteCode(typedCode)) createSession.mutate(typedCode);
    else createSession.reset();
  }

  function getSignInErrorMessage(error: unknown): string {
    const errorCode = getErrorCode(error);
    if (errorCode === 'INVALID_CODE') return t`That code is wrong or no longer valid. Check it, or ask for a new one.`;
    if (errorCode === 'ACCOUNT_SUSPENDED') return t`This account has been suspended.`;
    return getErrorMessage(error);
  }

  return (
    <>
      <DisplayText role="heading" size={isShort ? 30 : 40} color="onHero">
        {t`Check your email`}
      </DisplayText>
      <Text color="onHeroMuted">{t`We sent a 6-digit code to ${email}. It is valid for 10 minutes.`}</Text>
      <TextField
        label={t`Code`}
        value={code}
        onChangeText={handleCodeChange}
        errorMessage={createSession.isError ? getSignInErrorMessage(createSession.error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.2}
        style={{ minHeight: 68, fontFamily: FONTS.condensedBold, fontSize: 40, letterSpacing: 12, textAlign: 'center' }}
      />
      <Button
        label={t`Sign in`}
        isDisabled={!isCompleteCode(code)}
        isLoading={createSession.isPending}
        onPress={() => createSession.mutate(code)}
      />
      <ResendCodeButton email={email} onCodeSent={() => handleCodeChange('')} />
    </>
  );
}

function isCompleteCode(code: string): boolean {
  return v.safeParse(EmailCodeSchema, code).success;
}

function ResendCodeButton({ email, onCodeSent }: { email: string; onCodeSent: () => void }): ReactNode {
  const { t } = useLingui();
  const { clock } = useAppRuntime().adapters;
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendCodeMutation();
  const [sentAtMs, setSentAtMs] = useState(clock.getNowMs);
  const elapsedSeconds = Math.max(Math.floor((useNowMs(1_000) - sentAtMs) / 1_000), 0);
  const remainingSeconds = SIGN_IN_CODE_RESEND_SECONDS - elapsedSeconds;

  function handleCodeSent(): void {
    setSentAtMs(clock.getNowMs());
    onCodeSent();
  }

  return (
    <>
      <TextButton
        label={remainingSeconds > 0 ? t`Send a new code in ${remainingSeconds} s` : t`Send a new code`}
        isDisabled={remainingSeconds > 0 || sendCode.isPending}
        onPress={() => sendCode.mutate(email, { onSuccess: handleCodeSent })}
      />
      {sendCode.isSuccess && <Banner tone="positive" message={t`A new code is on its way.`} />}
      {sendCode.isError && <Banner tone="negative" message={getErrorMessage(sendCode.error)} />}
    </>
  );
}
