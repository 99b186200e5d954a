import type { CurrentUser, ProfileFieldsSchema } from '@table-tennis/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type * as v from 'valibot';
import { useUserRuntime } from '../../runtime/contexts';

export type ProfileFormValues = v.InferOutput<typeof ProfileFieldsSchema>;

export function useSaveProfileMutation(): UseMutationResult<CurrentUser, Error, ProfileFormValues> {
  const { api, locale, queries, queryClient, updateSession } = useUserRuntime();
  return useMutation({
    mutationFn: (profile: ProfileFormValues) =>
      api.me.saveProfile({
        ...profile,
        language: locale.getState().language,
        // useAccountSync sends the phone's timeZone later, so that an unsupported value cannot fail this request.
        timeZone: queryClient.getQueryData(queries.me.get.queryKey())?.timeZone ?? 'UTC',
      }),
    onSuccess(user) {
      // The name and the region appear in most other responses.
      void queryClient.invalidateQueries();
      queryClient.setQueryData(queries.me.get.queryKey(), user);
      updateSession({ displayName: user.displayName });
    },
  });
}
