import type { DeviceConnection } from '../common/deviceConnection';
import { isBatteryLow } from '../devices/battery';
import { usePairedButtons } from './usePairedButtons';

/** With two buttons, the worse of their states. */
export function useButtonConnection(): DeviceConnection {
  const buttons = usePairedButtons();
  if (buttons.length === 0) return 'none';
  if (buttons.some((button) => !button.isConnected)) return 'disconnected';
  return buttons.some((button) => isBatteryLow(button.device.batteryPercent)) ? 'lowBattery' : 'connected';
}
