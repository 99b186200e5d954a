import { useLingui } from '@lingui/react/macro';
import type { PairedDevice } from '@table-tennis/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { CardList, ConfirmationSheet, LabeledGroup } from '../../ui';
import { useErrorMessage } from '../common/errorMessages';
import { DeviceRow } from './DeviceRow';

/** The account's devices that are not paired with this phone. Most players have none, so it has no placeholder. */
export function OtherDevicesSection(): ReactNode {
  const { t } = useLingui();
  const { services, queries } = useUserRuntime();
  const { data: devices = [] } = useQuery({
    queryKey: [...queries.devices.key(), 'other'],
    queryFn: services.deviceRegistry.fetchOtherDevices,
  });
  const [selectedDevice, setSelectedDevice] = useState<PairedDevice | null>(null);
  if (devices.length === 0) return null;

  return (
    <LabeledGroup label={t`Paired with another phone`}>
      <CardList>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} isConnected={false} onPress={() => setSelectedDevice(device)} />
        ))}
      </CardList>
      {selectedDevice !== null && <RemoveDeviceSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />}
    </LabeledGroup>
  );
}

function RemoveDeviceSheet({ device, onClose }: { device: PairedDevice; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { queries, queryClient } = useUserRuntime();
  const getErrorMessage = useErrorMessage();
  const deleteDevice = useMutation(
    queries.devices.delete.mutationOptions({
      async onSuccess() {
        await queryClient.invalidateQueries({ queryKey: queries.devices.key() });
        onClose();
      },
    }),
  );
  return (
    <ConfirmationSheet
      title={device.name}
      message={t`Remove it from your account? It comes back if the other phone still uses it.`}
      confirmLabel={t`Forget device`}
      isLoading={deleteDevice.isPending}
      errorMessage={deleteDevice.isError ? getErrorMessage(deleteDevice.error) : undefined}
      onConfirm={() => deleteDevice.mutate({ id: device.id })}
      onClose={onClose}
    />
  );
}
