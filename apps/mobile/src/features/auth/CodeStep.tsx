import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import { EMAIL_CODE_LENGTHS, EmailCodeSchema, type EmailCodeKind } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useAppRuntime } from '../../runtime/contexts';
import { Button, DisplayText, FONTS, Text, TextField, useColors, useWindowClass } from '../../ui';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInErrorBanner } from './SignInErrorBanner';
import type { SentCode } from './useSendCodeMutation';

type CodeStepProps = { sentCode: SentCode; onCodeSent: (sentCode: SentCode) => void; onBack: () => void };

export function CodeStep({ sentCode, onCodeSent, onBack }: CodeStepProps): ReactNode {
  const { t } = useLingui();
  const { publicApi, signIn } = useAppRuntime();
  const colors = useColors();
  const { isShort } = useWindowClass();
  const { email, kind, providerCredentials } = sentCode;
  const [code, setCode] = useState('');
  const createSession = useMutation({
    mutationFn: (typedCode: string) =>
      publicApi.auth.createSession({ ...(providerCredentials ?? { provider: 'email', email }), code: typedCode }),
    onSuccess: signIn,
  });
  const isCodeIncomplete = !isCompleteCode(code, kind);
  const isCodeInvalid = createSession.isError && getErrorCode(createSession.error) === 'INVALID_CODE';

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
    if (isCompleteCode(typedCode, kind)) createSession.mutate(typedCode);
    else createSession.reset();
  }

  function handleCodeResent(newKind: EmailCodeKind): void {
    handleCodeChange('');
    onCodeSent({ ...sentCode, kind: newKind });
  }

  return (
    <>
      <DisplayText role="heading" size={isShort ? 30 : 40} color="onHero">
        {t`Check your email`}
      </DisplayText>
      <Text color="onHeroMuted">
        {providerCredentials !== undefined && `${t`Confirm your address this once.`} `}
        {kind === 'standard'
          ? t`We sent a 6-digit code to ${email}. It is valid for 10 minutes.`
          : t`Many codes were requested for ${email}. Enter the 15-digit backup code that we sent in the last 6 hours.`}
      </Text>
      <TextField
        label={t`Code`}
        isOnHero
        value={code}
        onChangeText={handleCodeChange}
        errorMessage={
          isCodeInvalid ? t`That code is wrong or no longer valid. Check it, or ask for a new one.` : undefined
        }
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.2}
        style={[styles.codeInput, kind === 'standard' ? styles.standardCode : styles.backupCode]}
      />
      {createSession.isError && !isCodeInvalid && <SignInErrorBanner error={createSession.error} />}
      <Button
        label={t`Sign in`}
        isDisabled={isCodeIncomplete}
        // The default fill of a disabled button is invisible on the hero colour.
        style={isCodeIncomplete && { backgroundColor: colors.heroOverlay, borderColor: colors.onHeroMuted }}
        isLoading={createSession.isPending}
        onPress={() => createSession.mutate(code)}
      />
      <ResendCodeButton email={email} onCodeSent={handleCodeResent} />
    </>
  );
}

function isCompleteCode(code: string, kind: EmailCodeKind): boolean {
  const result = v.safeParse(EmailCodeSchema, code);
  return result.success && result.output.length === EMAIL_CODE_LENGTHS[kind];
}

const styles = StyleSheet.create({
  codeInput: { minHeight: 68, fontFamily: FONTS.condensedBold, textAlign: 'center' },
  standardCode: { fontSize: 40, letterSpacing: 12, paddingLeft: 12 },
  backupCode: { fontSize: 26, letterSpacing: 1 },
});
