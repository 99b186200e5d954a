import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUserRuntime } from '../../runtime/contexts';
import { Button, CardList, LabeledGroup, Text } from '../../ui';
import { useStorageErrorGuard } from '../common/errorMessages';
import { DeviceRow } from '../devices/DeviceRow';
import { DeviceSheet } from '../devices/DeviceSheet';
import { usePairedWatches } from './useWatchConnection';
import { WatchSetupCard } from './WatchSetupCard';

export function WatchDeviceSection(): ReactNode {
  const { t } = useLingui();
  const { adapters, services } = useUserRuntime();
  const { watchRelay } = services;
  const guardStorageError = useStorageErrorGuard();
  const watches = usePairedWatches();
  const isReachable = useStore(adapters.watch.status) === 'reachable';
  const hasForgottenWatch = useStore(watchRelay.forgottenWatchIds).length > 0;
  const [selectedWatchId, setSelectedWatchId] = useState<string | null>(null);
  const selectedWatch = watches.find(({ id }) => id === selectedWatchId);
  useEffect(() => adapters.watch.refreshStatus(), [adapters]);

  return (
    <LabeledGroup label={t`Watch`}>
      {watches.length === 0 ? (
        <WatchSetupCard hasSteps={!hasForgottenWatch} />
      ) : (
        <CardList>
          {watches.map((watch, index) => (
            <DeviceRow
              key={watch.id}
              device={watch}
              isConnected={isReachable && index === 0}
              onPress={() => setSelectedWatchId(watch.id)}
            />
          ))}
        </CardList>
      )}
      {watches.length > 0 && !isReachable && (
        <Text variant="caption" color="textMuted">
          {t`To connect, open the app on your watch near this phone.`}
        </Text>
      )}
      {hasForgottenWatch && (
        <Button
          variant="tonal"
          label={t`Pair watch again`}
          onPress={() => guardStorageError(watchRelay.restoreForgottenWatches)}
        />
      )}
      {selectedWatch !== undefined && (
        <DeviceSheet
          device={selectedWatch}
          onForget={() => watchRelay.forgetWatch(selectedWatch.id)}
          onClose={() => setSelectedWatchId(null)}
        />
      )}
    </LabeledGroup>
  );
}
