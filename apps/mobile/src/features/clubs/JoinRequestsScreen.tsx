import { useLingui } from '@lingui/react/macro';
import type { Club, JoinRequest } from '@table-tennis/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, ButtonRow, Column, MessageCard, PagedList, Screen, ScreenHeader, showToast } from '../../ui';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { joinDetails, useFormat } from '../common/useFormat';
import { LEVEL_NAMES } from '../players/levels';
import { PlayerRow } from '../players/PlayerRow';
import { useClubErrorToast } from './clubErrors';
import { ClubLoader } from './ClubLoader';
import { useClubMutation } from './clubQueries';
import { useClubSharing } from './useClubSharing';

export function JoinRequestsScreen(): ReactNode {
  return <ClubLoader requiresAdmin>{(club) => <JoinRequestList club={club} />}</ClubLoader>;
}

function JoinRequestList({ club }: { club: Club }): ReactNode {
  const { t } = useLingui();
  const { queries } = useUserRuntime();
  const shareClub = useClubSharing(club);
  const clubId = club.id;
  const query = useInfiniteQuery(
    queries.clubs.listJoinRequests.infiniteOptions({
      input: (cursor: string | null) => ({ clubId, cursor: cursor ?? undefined }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: ({ pages }) => pages.flatMap((page) => page.requests),
    }),
  );

  const emptyState =
    query.data === undefined ? (
      <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the requests`} />
    ) : (
      <MessageCard
        icon={UserCheck}
        title={t`No open requests`}
        message={t`Share the club’s page to invite more players.`}
      >
        <Button isCompact icon={Share} label={t`Share club`} onPress={shareClub} />
      </MessageCard>
    );
  return (
    <Screen header={<ScreenHeader title={t`Join requests`} />}>
      <PagedList
        items={query.data ?? []}
        getKey={(request) => request.userId}
        // The key keeps a recycled row from showing another request's pending answer.
        renderRow={(request) => <JoinRequestRow key={request.userId} clubId={clubId} request={request} />}
        emptyState={emptyState}
        paging={query}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

function JoinRequestRow({ clubId, request }: { clubId: string; request: JoinRequest }): ReactNode {
  const { t } = useLingui();
  const { api } = useUserRuntime();
  const { formatDay } = useFormat();
  const { userId, displayName } = request;
  const answer = useClubMutation({
    mutationFn: (isApproved: boolean) => api.clubs.answerJoinRequest({ clubId, userId, isApproved }),
    onSuccess(_response, isApproved) {
      if (isApproved) showToast({ tone: 'positive', icon: UserCheck, title: t`${displayName} is now a member` });
    },
    onError: useClubErrorToast(),
  });
  const isApproving = answer.isPending && answer.variables;
  const isDeclining = answer.isPending && !answer.variables;

  return (
    <Column style={{ paddingBottom: 14 }}>
      <PlayerRow
        player={request}
        subtitle={joinDetails([t(LEVEL_NAMES[request.level]), formatDay(request.requestedAt)])}
        onPress={() => router.push(`/players/${userId}`)}
      />
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          label={t`Decline`}
          isLoading={isDeclining}
          isDisabled={isApproving}
          onPress={() => answer.mutate(false)}
        />
        <Button
          variant="tonal"
          isCompact
          label={t`Approve`}
          isLoading={isApproving}
          isDisabled={isDeclining}
          onPress={() => answer.mutate(true)}
        />
      </ButtonRow>
    </Column>
  );
}
