import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import type { TableLookup } from '@table-tennis/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useUserRuntime } from '../../runtime/contexts';
import type { IconSource } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { isUnknownIdError } from '../common/isUnknownIdError';
import { getNewMatchHref } from '../newMatch/preset';

type TableProblem = { icon: IconSource; title: string; message: string };

type TableOpener = {
  openTable: (code: string) => void;
  /** Stays true after a success, until this screen has been replaced. */
  isPending: boolean;
  /** Why the latest code did not open anything. */
  problem: TableProblem | null;
  clearProblem: () => void;
};

function navigateToMatch({ table, isInUse, ownMatchId }: TableLookup): void {
  if (ownMatchId !== null) router.replace(`/matches/${ownMatchId}/live`);
  else if (!isInUse) router.replace(getNewMatchHref({ table }));
}

/** Looks up a table code, and replaces this screen with New match or with the user's own match at that table. */
export function useOpenTable(): TableOpener {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const lookup = useMutation(queries.tables.lookUpCode.mutationOptions());

  function describeProblem(): TableProblem | null {
    if (lookup.data?.isInUse && lookup.data.ownMatchId === null) {
      const { label } = lookup.data.table;
      const message = t`A match is being played there. Wait until it ends, or choose another table.`;
      return { icon: Hourglass, title: t`${label} is in use`, message };
    }
    if (!lookup.isError) return null;

    if (isUnknownIdError(lookup.error)) {
      const message = t`No table has this code. Check it, or ask the club whether it has been replaced.`;
      return { icon: SearchX, title: t`Unknown table code`, message };
    }
    if (getErrorCode(lookup.error) === 'UNREACHABLE') {
      const message = t`The table can’t be looked up right now. You can still keep score on your phone.`;
      return { icon: CloudOff, title: t`No connection`, message };
    }
    return { icon: TriangleAlert, title: t`That didn’t work`, message: getErrorMessage(lookup.error) };
  }

  const problem = describeProblem();
  return {
    // A callback of `mutate` does not run once the user has left this screen.
    openTable: (code) => lookup.mutate({ code }, { onSuccess: navigateToMatch }),
    isPending: !lookup.isIdle && problem === null,
    problem,
    clearProblem: lookup.reset,
  };
}
