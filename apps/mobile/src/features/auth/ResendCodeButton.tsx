import { useLingui } from '@lingui/react/macro';
import { EMAIL_CODE_RESEND_SECONDS, type EmailCodeKind } from '@table-tennis/contract';
import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../runtime/contexts';
import { Banner, TextButton } from '../../ui';
import { useNowMs } from '../common/time';
import { SignInErrorBanner } from './SignInErrorBanner';
import { useSendCodeMutation } from './useSendCodeMutation';

type ResendCodeButtonProps = { email: string; onCodeSent: (kind: EmailCodeKind) => void };

export function ResendCodeButton({ email, onCodeSent }: ResendCodeButtonProps): ReactNode {
  const { t } = useLingui();
  const { clock } = useAdapters();
  const sendCode = useSendCodeMutation();
  const [sentAtMs, setSentAtMs] = useState(clock.getNowMs);
  const elapsedSeconds = Math.max(Math.floor((useNowMs(1_000) - sentAtMs) / 1_000), 0);
  const remainingSeconds = EMAIL_CODE_RESEND_SECONDS - elapsedSeconds;

  function handleCodeSent(kind: EmailCodeKind): void {
    setSentAtMs(clock.getNowMs());
    onCodeSent(kind);
  }

  return (
    <>
      <TextButton
        label={remainingSeconds > 0 ? t`Send a new code in ${remainingSeconds} s` : t`Send a new code`}
        isDisabled={remainingSeconds > 0 || sendCode.isPending}
        onPress={() => sendCode.mutate(email, { onSuccess: handleCodeSent })}
      />
      {sendCode.data === 'standard' && <Banner tone="positive" message={t`A new code is on its way.`} />}
      {sendCode.data === 'backup' && (
        <Banner tone="warning" message={t`Use the latest backup code. Check your spam folder too.`} />
      )}
      {sendCode.isError && <SignInErrorBanner error={sendCode.error} />}
    </>
  );
}
