import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button, MessageCard, SkeletonList } from '../../ui';
import { useErrorMessage } from './errorMessages';

export type QueryStatus = { error: unknown; isError: boolean; refetch: () => Promise<unknown> };

type QueryPlaceholderProps = {
  query: QueryStatus;
  /** For example 'Couldn’t load the rankings'. */
  errorTitle: string;
  skeleton?: ReactNode;
};

/** What to show while a query has no data, not even cached: a skeleton, or the error with a retry button. */
export function QueryPlaceholder({ query, errorTitle, skeleton }: QueryPlaceholderProps): ReactNode {
  const { t } = useLingui();
  const getErrorMessage = useErrorMessage();
  if (!query.isError) return skeleton ?? <SkeletonList />;
  return (
    <MessageCard icon={TriangleAlert} iconColor="negative" title={errorTitle} message={getErrorMessage(query.error)}>
      <Button variant="outline" isCompact icon={RefreshCw} label={t`Try again`} onPress={() => void query.refetch()} />
    </MessageCard>
  );
}
