import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import { useUserRuntime } from '../../runtime/contexts';
import { findParticipantName } from '../matches/useMatchTexts';

export function useScorerDescription(match: Match): string {
  const { t } = useLingui();
  const { userId } = useUserRuntime();
  const name = match.scoringUserId === userId ? null : findParticipantName(match, match.scoringUserId);
  if (name !== null) return t`${name} is keeping score`;
  return match.scoringUserId === null && match.table !== null
    ? t`The table screen is keeping score`
    : t`Another device is keeping score`;
}
