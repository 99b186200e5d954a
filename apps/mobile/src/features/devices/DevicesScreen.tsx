import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useUserRuntime } from '../../runtime/contexts';
import { ScreenHeader, ScrollScreen } from '../../ui';
import { ButtonDeviceSection } from '../buttons/ButtonDeviceSection';
import { WatchDeviceSection } from '../watch/WatchDeviceSection';
import { OtherDevicesSection } from './OtherDevicesSection';

export function DevicesScreen(): ReactNode {
  const { t } = useLingui();
  const { services, queryClient, queries } = useUserRuntime();
  const areButtonsFirst = useLocalSearchParams().section === 'buttons';

  async function refreshDevices(): Promise<void> {
    await services.deviceRegistry.uploadChanges();
    await queryClient.invalidateQueries({ queryKey: queries.devices.key() });
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t`Devices`} />} onRefresh={refreshDevices}>
      {areButtonsFirst && <ButtonDeviceSection />}
      <WatchDeviceSection />
      {!areButtonsFirst && <ButtonDeviceSection />}
      <OtherDevicesSection />
    </ScrollScreen>
  );
}
