/** 'none' means that no such device is paired. */
export type DeviceConnection = 'none' | 'connected' | 'lowBattery' | 'disconnected';
