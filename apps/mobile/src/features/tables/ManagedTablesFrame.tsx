import { useLingui } from '@lingui/react/macro';
import type { ManagedTables } from '@table-tennis/contract';
import type { ReactNode } from 'react';
import { ScreenHeader, ScrollScreen } from '../../ui';
import { ClubLoader } from '../clubs/ClubLoader';
import { QueryPlaceholder } from '../common/QueryPlaceholder';
import { useManagedTablesQuery } from './tableQueries';

export type ClubTableData = ManagedTables & { clubId: string };

type FrameProps = {
  title?: string;
  renderFooter?: (data: ClubTableData) => ReactNode;
  children: (data: ClubTableData) => ReactNode;
};

/** The frame of an admin's screen about the tables of the route's club, with its loading and error states. */
export function ManagedTablesFrame(props: FrameProps): ReactNode {
  return <ClubLoader requiresAdmin>{(club) => <AdminFrame {...props} clubId={club.id} />}</ClubLoader>;
}

function AdminFrame({ clubId, title, renderFooter, children }: FrameProps & { clubId: string }): ReactNode {
  const { t } = useLingui();
  const query = useManagedTablesQuery(clubId);
  const data = query.data && { ...query.data, clubId };
  return (
    <ScrollScreen
      header={<ScreenHeader title={title} />}
      footer={data && renderFooter?.(data)}
      onRefresh={query.refetch}
    >
      {data === undefined ? (
        <QueryPlaceholder query={query} errorTitle={t`Couldn’t load the tables`} />
      ) : (
        children(data)
      )}
    </ScrollScreen>
  );
}
