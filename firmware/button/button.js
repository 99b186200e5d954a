// Espruino firmware for Puck.js. docs/buttons.md describes the protocol and how to flash it.
/* global Bluetooth, BTN, digitalPulse, E, getTime, LED1, LED2, NRF, setWatch */

const DOUBLE_PRESS_GAP_MS = 400;
const LONG_PRESS_MS = 800;
const DEBOUNCE_MS = 20;
const BATTERY_UPDATE_INTERVAL_MS = 10 * 60 * 1000;
// Durations in milliseconds, alternately on and off.
const BLINK_PATTERNS = { single: [60], double: [60, 120, 60], long: [400] };
const RED_LED = LED1;
const GREEN_LED = LED2;

// The last two bytes of an address such as 'c3:5a:61:d8:4f:2a'.
const buttonId = NRF.getAddress().substr(12, 5).replace(':', '');

const startTimeSeconds = getTime();

let isConnected = false;
let gesture = null;

function sendPress(press) {
  const uptimeMs = Math.round((getTime() - startTimeSeconds) * 1000);
  Bluetooth.write(JSON.stringify({ buttonId: buttonId, press: press, uptimeMs: uptimeMs }) + '\n');
}

function endGesture(press) {
  if (gesture.isDeliverable) sendPress(press);
  digitalPulse(gesture.isDeliverable ? GREEN_LED : RED_LED, 1, BLINK_PATTERNS[press]);
  gesture = null;
}

function handleButtonDown() {
  if (gesture === null) gesture = { clickCount: 0, isDeliverable: isConnected };
  else clearTimeout(gesture.timer);
  gesture.clickCount += 1;
  gesture.timer = setTimeout(() => endGesture('long'), LONG_PRESS_MS);
}

function handleButtonUp() {
  // A long press ends before its release.
  if (gesture === null) return;
  clearTimeout(gesture.timer);
  const press = gesture.clickCount === 1 ? 'single' : 'double';
  gesture.timer = setTimeout(() => endGesture(press), DOUBLE_PRESS_GAP_MS);
}

function getBatteryService() {
  return { 0x180f: { 0x2a19: { value: [E.getBattery()], readable: true, notify: true } } };
}

NRF.on('connect', () => {
  // Espruino's console shares the UART. It would write prompts between the lines and run any code sent to it.
  E.setConsole(null, { force: true });
  isConnected = true;
});
NRF.on('disconnect', () => {
  isConnected = false;
  if (gesture !== null) gesture.isDeliverable = false;
});

// In milliseconds. By default an idle connection slows to 200, and a line takes three notifications.
NRF.setConnectionInterval({ minInterval: 60, maxInterval: 90 });
NRF.setAdvertising({}, { name: 'Score Button ' + buttonId });
NRF.setServices(getBatteryService());
setInterval(() => NRF.updateServices(getBatteryService()), BATTERY_UPDATE_INTERVAL_MS);
setWatch((event) => (event.state ? handleButtonDown() : handleButtonUp()), BTN, {
  repeat: true,
  edge: 'both',
  debounce: DEBOUNCE_MS,
});
