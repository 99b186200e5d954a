import { useLingui } from '@lingui/react/macro';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { SwitchRow } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';

export function SpokenScoreRow(): ReactNode {
  const { t } = useLingui();
  const { scoreAnnouncer } = useUserRuntime().services;
  const isEnabled = useStore(scoreAnnouncer.isEnabled);
  const guardStorageError = useStorageErrorGuard();
  return (
    <SwitchRow
      icon={Volume2}
      title={t`Spoken score`}
      isOn={isEnabled}
      onChange={(isOn) => guardStorageError(() => scoreAnnouncer.setIsEnabled(isOn))}
    />
  );
}
