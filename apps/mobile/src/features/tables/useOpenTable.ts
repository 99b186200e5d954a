import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import type { IconSource } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { isUnknownIdError } from '../common/isUnknownIdError';
import { getNewMatchHref } from '../newMatch/preset';

type LookupFailure = { code: string } & ({ kind: 'inUse'; label: string } | { kind: 'error'; error: unknown });

type TableProblem = {
  icon: IconSource;
  title: string;
  message: string;
  /** The table code to look up again. Null if another attempt cannot succeed. */
  retryCode: string | null;
};

export type TableOpener = {
  openTable: (code: string) => void;
  /** Stays true after a success, until this screen has been replaced. */
  isPending: boolean;
  /** Why the latest lookup opened nothing. It is kept during a retry, so that its sheet stays open. */
  problem: TableProblem | null;
  clearProblem: () => void;
};

/** Looks up a table code, and replaces this screen with New match or with the user's own match at that table. */
export function useOpenTable(): TableOpener {
  const { queries } = useUserRuntime();
  const describeFailure = useFailureDescription();
  const { mutate: lookUpCode } = useMutation(queries.tables.lookUpCode.mutationOptions());
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<LookupFailure | null>(null);

  function reportFailure(newFailure: LookupFailure): void {
    setFailure(newFailure);
    setIsPending(false);
  }

  function openTable(code: string): void {
    setIsPending(true);
    // A callback of `mutate` does not run once the user has left this screen.
    lookUpCode(
      { code },
      {
        onSuccess({ table, isInUse, ownMatchId }) {
          if (ownMatchId !== null) router.replace(`/matches/${ownMatchId}/live`);
          else if (isInUse) reportFailure({ kind: 'inUse', code, label: table.label });
          else router.replace(getNewMatchHref({ table }));
        },
        onError: (error) => reportFailure({ kind: 'error', code, error }),
      },
    );
  }

  return { openTable, isPending, problem: failure && describeFailure(failure), clearProblem: () => setFailure(null) };
}

function useFailureDescription(): (failure: LookupFailure) => TableProblem {
  const { t } = useLingui();
  const getErrorMessage = useErrorMessage();
  return (failure) => {
    const retryCode = failure.code;
    if (failure.kind === 'inUse') {
      const { label } = failure;
      const message = t`A match is being played there. Wait until it ends, or choose another table.`;
      return { icon: Hourglass, title: t`${label} is in use`, message, retryCode };
    }
    if (isUnknownIdError(failure.error)) {
      const message = t`No table has this code. Check it, or ask the club whether it has been replaced.`;
      return { icon: SearchX, title: t`Unknown table code`, message, retryCode: null };
    }
    if (getErrorCode(failure.error) === 'UNREACHABLE') {
      const message = t`The table can’t be looked up right now. You can still keep score on your phone.`;
      return { icon: CloudOff, title: t`No connection`, message, retryCode };
    }
    return { icon: TriangleAlert, title: t`That didn’t work`, message: getErrorMessage(failure.error), retryCode };
  };
}
