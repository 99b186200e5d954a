import { useLingui } from '@lingui/react/macro';
import type { Match } from '@table-tennis/contract';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { Button } from '../../ui';
import { ReportSheet } from './ReportSheet';

/** Shown for a match that someone else abandoned. */
export function ReportAbandonedMatchButton({ match }: { match: Match }): ReactNode {
  const { t } = useLingui();
  const { userId, matchStore } = useUserRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // `endedByUserId` is unknown until this phone has uploaded its own ending.
  const isUnsent = useStore(matchStore.views, (views) => views.get(match.id)?.isUploaded === false);
  if (match.status !== 'abandoned' || match.endedByUserId === userId || isUnsent) return null;
  return (
    <>
      <Button variant="outline" icon={Flag} label={t`Report match`} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ReportSheet subject="match" subjectId={match.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
