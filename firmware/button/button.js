// Espruino firmware for Puck.js. docs/buttons.md describes the protocol and how to flash it.
// Espruino has no function hoisting, destructuring, default parameters or optional chaining.
/* global Bluetooth, BTN, digitalWrite, E, getTime, LED1, LED2, LED3, NRF, setWatch */

const DOUBLE_PRESS_GAP_MS = 400;
const LONG_PRESS_MS = 800;
const DEBOUNCE_MS = 20;
const RESULT_TIMEOUT_MS = 2000;
const BATTERY_UPDATE_INTERVAL_MS = 10 * 60 * 1000;
// By default an idle connection slows to 200 ms, and a line takes three notifications.
const CONNECTION_INTERVAL_MS = { minInterval: 60, maxInterval: 90 };
// Durations in milliseconds, alternately on and off.
const BLINK_PATTERNS = { single: [100], double: [100, 120, 100], long: [400] };
const RED_LED = LED1;
const GREEN_LED = LED2;
const BLUE_LED = LED3;

// The characters that the app sends.
const READY = 'R';
const COUNTED = 'C';
const NOT_COUNTED = 'N';

// The last two bytes of an address such as 'c3:5a:61:d8:4f:2a'.
const buttonId = NRF.getAddress().substr(12, 5).replace(':', '');

const startTimeSeconds = getTime();

// Espruino discards what is written before the app has subscribed, so a connection is not enough.
let isAppReady = false;
let gesture = null;
let lastSentPress = 'single';
let resultTimer = null;

function blinkLed(led, press) {
  let offsetMs = 0;
  digitalWrite(led, 1);
  BLINK_PATTERNS[press].forEach((durationMs, index) => {
    offsetMs += durationMs;
    setTimeout(() => digitalWrite(led, index % 2), offsetMs);
  });
}

function stopResultTimer() {
  if (resultTimer !== null) clearTimeout(resultTimer);
  resultTimer = null;
}

function handleResultTimeout() {
  resultTimer = null;
  blinkLed(BLUE_LED, lastSentPress);
}

function sendPress(press) {
  const uptimeMs = Math.round((getTime() - startTimeSeconds) * 1000);
  Bluetooth.write(JSON.stringify({ buttonId: buttonId, press: press, uptimeMs: uptimeMs }) + '\n');
  lastSentPress = press;
  stopResultTimer();
  resultTimer = setTimeout(handleResultTimeout, RESULT_TIMEOUT_MS);
}

function handleAppMessage(message) {
  if (message === READY) {
    isAppReady = true;
    // A restart of the Bluetooth stack, which setServices can cause, resets an interval that was set earlier.
    NRF.setConnectionInterval(CONNECTION_INTERVAL_MS);
  } else if (message === COUNTED || message === NOT_COUNTED) {
    stopResultTimer();
    blinkLed(message === COUNTED ? GREEN_LED : RED_LED, lastSentPress);
  }
}

function endGesture(press) {
  if (gesture.isDeliverable) sendPress(press);
  else blinkLed(RED_LED, press);
  gesture = null;
}

function handleButtonDown() {
  if (gesture === null) gesture = { clickCount: 0, isDeliverable: isAppReady };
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

// Espruino's console shares the UART. It would write prompts between the lines and run any code sent to it.
NRF.on('connect', () => E.setConsole(null, { force: true }));
NRF.on('disconnect', () => {
  isAppReady = false;
  if (gesture !== null) gesture.isDeliverable = false;
});
Bluetooth.on('data', (characters) => characters.split('').forEach(handleAppMessage));

NRF.setAdvertising({}, { name: 'Score Button ' + buttonId });
NRF.setServices(getBatteryService());
setInterval(() => NRF.updateServices(getBatteryService()), BATTERY_UPDATE_INTERVAL_MS);
setWatch((event) => (event.state ? handleButtonDown() : handleButtonUp()), BTN, {
  repeat: true,
  edge: 'both',
  debounce: DEBOUNCE_MS,
});
