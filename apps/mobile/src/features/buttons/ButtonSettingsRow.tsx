import { useLingui } from '@lingui/react/macro';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { DeviceSettingsRow } from '../devices/DeviceSettingsRow';
import { useButtonConnection } from './useButtonConnection';

export function ButtonSettingsRow(): ReactNode {
  const { t } = useLingui();
  const connection = useButtonConnection();
  return <DeviceSettingsRow icon={CircleDot} title={t`Scoring button`} connection={connection} section="buttons" />;
}
