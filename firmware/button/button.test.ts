import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { createManualClock } from '@table-tennis/client/test';
import { expect, test } from 'vitest';
import { splitIntoNotifications } from '../../apps/mobile/dev/fakes/buttonPeripherals';
import { sendUartPressResult, sendUartReady } from '../../apps/mobile/src/features/buttons/buttonFeedback';
import { createUartDecoder } from '../../apps/mobile/src/features/buttons/uartDecoder';

const SOURCE = readFileSync(new URL('button.js', import.meta.url), 'utf8');
const SINGLE_PRESS_DURATIONS_MS = [100, 400];

/** Runs the firmware on stand-ins for Espruino's globals, connected to the app's decoder and its messages. */
async function startFirmware() {
  const clock = createManualClock(0);
  const pressKinds = [];
  const sentLines = [];
  const blinkedLeds = [];
  const ledLevels = {};
  const handlers = {};
  const decoder = createUartDecoder(clock, (press) => pressKinds.push(press.kind));
  const ignoreCall = () => undefined;
  const addHandler = (name, handler) => (handlers[name] = handler);

  runInNewContext(SOURCE, {
    BTN: 'button',
    LED1: 'red',
    LED2: 'green',
    LED3: 'blue',
    Bluetooth: {
      on: addHandler,
      write(line) {
        sentLines.push(line);
        splitIntoNotifications(line).forEach(decoder.decodeNotification);
      },
    },
    E: { getBattery: () => 90, setConsole: ignoreCall },
    NRF: {
      getAddress: () => 'c3:5a:61:d8:4f:2a',
      on: addHandler,
      setAdvertising: ignoreCall,
      setConnectionInterval: ignoreCall,
      setServices: ignoreCall,
    },
    getTime: () => clock.getNowMs() / 1_000,
    digitalWrite(led, level) {
      ledLevels[led] = level;
      if (level === 1) blinkedLeds.push(led);
    },
    setWatch: (handler) => addHandler('edge', handler),
    setTimeout: clock.setTimer,
    clearTimeout: (cancelTimer) => cancelTimer(),
    setInterval: ignoreCall,
  });

  const writeValue = async (_peripheralId, _characteristic, bytes) => handlers.data(String.fromCharCode(...bytes));
  const link = { bluetooth: { writeValue }, clock, peripheralId: 'button-1' };
  handlers.connect();
  await sendUartReady(link);

  /** Holds and releases the button alternately, for each of `durationsMs`. */
  function operateButton(durationsMs) {
    for (const [index, durationMs] of durationsMs.entries()) {
      handlers.edge({ state: index % 2 === 0 });
      clock.advanceBy(durationMs);
    }
  }

  return { clock, link, pressKinds, sentLines, blinkedLeds, ledLevels, handlers, operateButton };
}

test.each([
  [[100, 400], ['single']],
  [[799, 400], ['single']],
  [[100, 399, 100, 400], ['double']],
  [[100, 150, 100, 150, 100, 400], ['double']],
  [
    [100, 400, 100, 400],
    ['single', 'single'],
  ],
  [[800, 1_000], ['long']],
  [
    [10_000, 1_000, 100, 400],
    ['long', 'single'],
  ],
])('down and up for %j ms sends %j', async (durationsMs, expectedKinds) => {
  const { pressKinds, operateButton } = await startFirmware();

  operateButton(durationsMs);

  expect(pressKinds).toEqual(expectedKinds);
});

test('a line names the button, the press and the uptime', async () => {
  const { sentLines, operateButton } = await startFirmware();

  operateButton(SINGLE_PRESS_DURATIONS_MS);

  expect(sentLines).toEqual(['{"buttonId":"4f2a","press":"single","uptimeMs":500}\n']);
});

test.each([
  { isCounted: true, expectedLed: 'green' },
  { isCounted: false, expectedLed: 'red' },
])('a result with isCounted $isCounted blinks only $expectedLed', async ({ isCounted, expectedLed }) => {
  const { clock, link, blinkedLeds, operateButton } = await startFirmware();
  operateButton(SINGLE_PRESS_DURATIONS_MS);

  await sendUartPressResult(link, isCounted);
  clock.advanceBy(5_000);

  expect(blinkedLeds).toEqual([expectedLed]);
});

test('a press without a result blinks blue', async () => {
  const { clock, blinkedLeds, operateButton } = await startFirmware();
  operateButton(SINGLE_PRESS_DURATIONS_MS);

  clock.advanceBy(5_000);

  expect(blinkedLeds).toEqual(['blue']);
});

test('a double press blinks twice and leaves the LED off', async () => {
  const { clock, link, blinkedLeds, ledLevels, operateButton } = await startFirmware();
  operateButton([100, 100, 100, 400]);

  await sendUartPressResult(link, true);
  clock.advanceBy(1_000);

  expect(blinkedLeds).toEqual(['green', 'green']);
  expect(ledLevels).toEqual({ green: 0 });
});

test('a press after a reconnect, before the app is ready, blinks red and is not sent', async () => {
  const { sentLines, blinkedLeds, handlers, operateButton } = await startFirmware();
  handlers.disconnect();
  handlers.connect();

  operateButton(SINGLE_PRESS_DURATIONS_MS);

  expect(sentLines).toEqual([]);
  expect(blinkedLeds).toEqual(['red']);
});

test('a press that started while disconnected is not sent after the reconnect', async () => {
  const { clock, link, sentLines, handlers, operateButton } = await startFirmware();
  handlers.disconnect();
  operateButton([100, 100]);

  handlers.connect();
  await sendUartReady(link);
  clock.advanceBy(1_000);

  expect(sentLines).toEqual([]);
});

test('a press that a disconnect interrupts blinks red', async () => {
  const { clock, blinkedLeds, handlers, operateButton } = await startFirmware();
  operateButton([100, 100]);

  handlers.disconnect();
  clock.advanceBy(1_000);

  expect(blinkedLeds).toEqual(['red']);
});
