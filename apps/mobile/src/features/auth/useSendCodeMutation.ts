import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppRuntime } from '../../runtime/contexts';

export function useSendCodeMutation(): UseMutationResult<unknown, Error, string> {
  const { publicApi, locale } = useAppRuntime();
  return useMutation({
    mutationFn: (email: string) => publicApi.auth.sendEmailCode({ email, language: locale.getState().language }),
  });
}
