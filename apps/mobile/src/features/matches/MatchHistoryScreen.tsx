import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { PagedList, Screen, ScreenHeader } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { MatchRow } from './MatchRow';
import { NoMatchesCard } from './NoMatchesCard';
import { useMatchHistory } from './useMatchLists';

export function MatchHistoryScreen(): ReactNode {
  const { t } = useLingui();
  const { matches, query } = useMatchHistory();
  return (
    <Screen header={<ScreenHeader title={t`Your matches`} />}>
      <PagedList
        items={matches ?? []}
        getKey={(match) => match.id}
        renderRow={(match) => <MatchRow match={match} />}
        emptyState={
          matches === undefined ? (
            <QueryPlaceholder query={query} errorTitle={t`Couldn’t load your matches`} />
          ) : (
            <NoMatchesCard buttonVariant="accent" />
          )
        }
        paging={query}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
