import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Venue } from '@table-tennis/contract';
import { joinDetails } from '../common/useFormat';

/** Returns a function that gives a venue's name, or a label in the app's language if it has none. */
export function useVenueName(): (venue: Pick<Venue, 'name'>) => string {
  const { t } = useLingui();
  return ({ name }) => name ?? t`Table tennis spot`;
}

/** Returns a function that gives a line such as 'Indoor · 6 tables'. */
export function useVenueDetails(): (venue: Venue) => string {
  const { t } = useLingui();
  return ({ clubId, isIndoor, tableCount }) =>
    joinDetails([
      clubId !== null && t`Club`,
      clubId === null && isIndoor !== null && (isIndoor ? t`Indoor` : t`Outdoor`),
      tableCount !== null && t`${plural(tableCount, { one: '# table', other: '# tables' })}`,
    ]);
}
