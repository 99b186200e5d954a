import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { PairedScreen } from '@table-tennis/contract';
import type { ColorName } from '@table-tennis/theme';
import Monitor from 'lucide-react-native/icons/monitor';
import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { IconSource } from '../../ui';

type ScreenStatus = { label: MessageDescriptor; icon: IconSource; color: ColorName };

export function getScreenStatus(screen: PairedScreen | null): ScreenStatus {
  if (screen === null) return { label: msg`No screen`, icon: Monitor, color: 'textMuted' };
  if (screen.isConnected) return { label: msg`Screen connected`, icon: MonitorCheck, color: 'positive' };
  return { label: msg`Screen offline`, icon: MonitorOff, color: 'warning' };
}
