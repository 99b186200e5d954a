const LOW_BATTERY_PERCENT = 15;

export function isBatteryLow(batteryPercent: number | null): boolean {
  return batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT;
}
