import { useLingui } from '@lingui/react/macro';
import { useUserRuntime } from '../../runtime/contexts';
import { showToast } from '../../ui';
import { getProfileUrl } from './profileLinks';

/** Returns a function that opens the share sheet with an invitation to the user's profile. */
export function useShareProfileLink(): () => void {
  const { t } = useLingui();
  const { adapters, userId } = useUserRuntime();
  const url = getProfileUrl(adapters.apiBaseUrl, userId);
  return () => {
    adapters.sharing
      .shareText(t`Play table tennis with me: ${url}`)
      .catch(() => showToast({ tone: 'negative', title: t`Couldn’t share the link` }));
  };
}
