import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import { TABLE_LIMITS } from '@table-tennis/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { showToast } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';

export function useClubErrorMessage(): (error: unknown) => string {
  const { t } = useLingui();
  const getErrorMessage = useErrorMessage();
  const { tablesPerClub } = TABLE_LIMITS;
  return (error) => {
    switch (getErrorCode(error)) {
      case 'ADMIN_REQUIRED':
        return t`Only the club’s admins can do this.`;
      case 'ALREADY_IN_CLUB':
        return t`A player can only be in one club at a time.`;
      case 'LAST_ADMIN':
        return t`A club needs an admin. Make another member an admin first.`;
      case 'OTHER_ADMINS_REMAIN':
        return t`A club can’t be deleted while it has other admins.`;
      case 'TABLE_LABEL_TAKEN':
        return t`Another table already has this name.`;
      case 'LIMIT_EXCEEDED':
        return t`A club can have up to ${tablesPerClub} tables.`;
      default:
        return getErrorMessage(error);
    }
  };
}

export function useClubErrorToast(): (error: unknown) => void {
  const { t } = useLingui();
  const getErrorMessage = useClubErrorMessage();
  return (error) =>
    showToast({ tone: 'negative', icon: TriangleAlert, title: t`That didn’t work`, message: getErrorMessage(error) });
}
