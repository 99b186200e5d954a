import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { createManualClock } from '@table-tennis/client/test';
import { expect, test } from 'vitest';
import { splitIntoNotifications } from '../../apps/mobile/dev/fakes/buttonPeripherals';
import { createUartDecoder } from '../../apps/mobile/src/features/buttons/uartDecoder';

const SOURCE = readFileSync(new URL('button.js', import.meta.url), 'utf8');

/** Runs the firmware on stand-ins for Espruino's globals, connected to the app's decoder. */
function startFirmware() {
  const clock = createManualClock(0);
  const pressKinds = [];
  const sentLines = [];
  const blinkedLeds = [];
  const handlers = {};
  const decoder = createUartDecoder(clock, (press) => pressKinds.push(press.kind));
  const ignoreCall = () => undefined;

  runInNewContext(SOURCE, {
    BTN: 'button',
    LED1: 'red',
    LED2: 'green',
    Bluetooth: {
      write(line) {
        sentLines.push(line);
        splitIntoNotifications(line).forEach(decoder.decodeNotification);
      },
    },
    E: { getBattery: () => 90, setConsole: ignoreCall },
    NRF: {
      getAddress: () => 'c3:5a:61:d8:4f:2a',
      on: (name, handler) => (handlers[name] = handler),
      setAdvertising: ignoreCall,
      setConnectionInterval: ignoreCall,
      setServices: ignoreCall,
    },
    getTime: () => clock.getNowMs() / 1_000,
    digitalPulse: (led) => blinkedLeds.push(led),
    setWatch: (handler) => (handlers.edge = handler),
    setTimeout: clock.setTimer,
    clearTimeout: (cancelTimer) => cancelTimer(),
    setInterval: ignoreCall,
  });
  handlers.connect();

  /** Holds and releases the button alternately, for each of `durationsMs`. */
  function operateButton(durationsMs) {
    for (const [index, durationMs] of durationsMs.entries()) {
      handlers.edge({ state: index % 2 === 0 });
      clock.advanceBy(durationMs);
    }
  }

  return { clock, pressKinds, sentLines, blinkedLeds, handlers, operateButton };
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
])('down and up for %j ms sends %j', (durationsMs, expectedKinds) => {
  const { pressKinds, operateButton } = startFirmware();

  operateButton(durationsMs);

  expect(pressKinds).toEqual(expectedKinds);
});

test('a line names the button, the press and the uptime', () => {
  const { sentLines, operateButton } = startFirmware();

  operateButton([100, 400]);

  expect(sentLines).toEqual(['{"buttonId":"4f2a","press":"single","uptimeMs":500}\n']);
});

test('a press made while disconnected blinks red and is not sent after the reconnect', () => {
  const { clock, pressKinds, blinkedLeds, handlers, operateButton } = startFirmware();
  handlers.disconnect();
  operateButton([100, 100]);

  handlers.connect();
  clock.advanceBy(1_000);

  expect(pressKinds).toEqual([]);
  expect(blinkedLeds).toEqual(['red']);
});

test('a press that a disconnect interrupts blinks red', () => {
  const { clock, blinkedLeds, handlers, operateButton } = startFirmware();
  operateButton([100, 100]);

  handlers.disconnect();
  clock.advanceBy(1_000);

  expect(blinkedLeds).toEqual(['red']);
});
