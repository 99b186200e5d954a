import { useLingui } from '@lingui/react/macro';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { DeviceSettingsRow } from '../devices/DeviceSettingsRow';
import { useWatchConnection } from './useWatchConnection';

export function WatchSettingsRow(): ReactNode {
  const { t } = useLingui();
  return <DeviceSettingsRow icon={Watch} title={t`Watch`} connection={useWatchConnection()} section="watch" />;
}
