import { getRetryAfterSeconds } from '@table-tennis/client';
import {
  BackupCodeErrorSchema,
  EMAIL_CODE_RESEND_SECONDS,
  type EmailCodeKind,
  type ProviderCredentials,
} from '@table-tennis/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as v from 'valibot';
import { useAppRuntime } from '../../runtime/contexts';

export type SentCode = {
  email: string;
  kind: EmailCodeKind;
  /** Set if the code completes a sign-in with a provider that cannot verify `email`. */
  providerCredentials?: ProviderCredentials;
};

/** Returns the kind of code to ask for. A refused request counts as a success if a valid code has been mailed. */
export function useSendCodeMutation(): UseMutationResult<EmailCodeKind, Error, string> {
  const { publicApi, locale } = useAppRuntime();
  return useMutation({
    async mutationFn(email: string): Promise<EmailCodeKind> {
      try {
        await publicApi.auth.sendEmailCode({ email, language: locale.getState().language });
        return 'standard';
      } catch (error) {
        if (v.is(BackupCodeErrorSchema, error)) return 'backup';
        const wasJustSent = (getRetryAfterSeconds(error) ?? Infinity) <= EMAIL_CODE_RESEND_SECONDS;
        if (wasJustSent) return 'standard';
        throw error;
      }
    },
  });
}
