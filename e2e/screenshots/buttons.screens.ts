import type { Page } from '@playwright/test';
import { createPlayer } from '../../apps/server/test/backend/backendClient';
import { sendButtonPress, testNewButton } from '../support/buttonActions';
import { test } from '../support/fixtures';
import { getButton, openNewMatch, recordPoints } from '../support/phoneActions';
import { captureScreen } from './captureScreen';
import { holdLongTimers } from './holdLongTimers';

function setBluetoothStatus(phone: Page, status: 'on' | 'off' | 'denied' | 'unsupported') {
  return phone.evaluate((value) => window.preview.adapters.bluetooth.setStatus(value), status);
}

function setButtonsInRange(phone: Page, isInRange: boolean) {
  return phone.evaluate((value) => {
    const { uartButton, iTag } = window.preview.adapters.bluetooth;
    for (const button of [uartButton, iTag]) button.setIsInRange(value);
  }, isInRange);
}

test('pairing a button', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/settings/pair-button' });
  await getButton(phone, 'Search for buttons').waitFor();
  const releaseTimers = await holdLongTimers(phone);
  await captureScreen(phone, 'buttons/intro');

  await setBluetoothStatus(phone, 'denied');
  await getButton(phone, 'Search for buttons').click();
  await captureScreen(phone, 'buttons/denied');
  await setBluetoothStatus(phone, 'off');
  await getButton(phone, 'Try again').click();
  await captureScreen(phone, 'buttons/bluetooth-off');
  await setBluetoothStatus(phone, 'unsupported');
  await captureScreen(phone, 'buttons/unsupported');

  await setButtonsInRange(phone, false);
  await setBluetoothStatus(phone, 'on');
  await captureScreen(phone, 'buttons/scanning');
  await releaseTimers();
  await captureScreen(phone, 'buttons/nothing-found');

  await setButtonsInRange(phone, true);
  await phone.evaluate(
    () => void window.preview.adapters.bluetooth.addButton({ name: 'Key Finder', model: 'incompatible', rssi: -85 }),
  );
  await getButton(phone, 'Search again').click();
  await captureScreen(phone, 'buttons/found');
  await getButton(phone, /^Key Finder/).click();
  await captureScreen(phone, 'buttons/incompatible');

  await getButton(phone, 'Choose another button').click();
  await setButtonsInRange(phone, false);
  await getButton(phone, /^Score Button/).click();
  await captureScreen(phone, 'buttons/connecting');
  await releaseTimers();
  await captureScreen(phone, 'buttons/not-responding');
  await setButtonsInRange(phone, true);
  await captureScreen(phone, 'buttons/test-press');
  await sendButtonPress(phone, 'single');
  await captureScreen(phone, 'buttons/name-and-side');
});

test('devices', async ({ openPhone }) => {
  const player = await createPlayer();
  await player.api.devices.save({
    id: 'old-watch',
    kind: 'watch',
    name: 'Pixel Watch',
    lastSeenAt: '2026-11-03T18:40:00Z',
    batteryPercent: 55,
  });
  const phone = await openPhone({ player, path: '/settings/devices?section=buttons' });
  await phone.getByText('Pixel Watch').waitFor();
  await captureScreen(phone, 'devices/empty');

  await testNewButton(phone);
  await phone.getByLabel('Device name').fill('Knopf an Maximilianes Schläger');
  await getButton(phone, 'Finish pairing').click();
  await getButton(phone, /^Pair a second/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'devices/one-button');

  await testNewButton(phone, 'iTag');
  await phone.getByRole('radio', { name: 'My side' }).click();
  await phone.getByLabel('Device name').fill('');
  await getButton(phone, 'Finish pairing').click();
  await captureScreen(phone, 'devices/second-button-errors');
  await phone.getByLabel('Device name').fill('iTAG');
  await getButton(phone, 'Finish pairing').click();

  await getButton(phone, /^Knopf an/).click();
  await captureScreen(phone, 'devices/sheet');
  await getButton(phone, 'Rename device').click();
  await captureScreen(phone, 'devices/rename');
  await getButton(phone, 'Close').click();
  await getButton(phone, /^Knopf an/).click();
  await getButton(phone, 'Forget device').click();
  await captureScreen(phone, 'devices/forget');
  await getButton(phone, 'Cancel').click();
  await getButton(phone, /^Pixel Watch/).click();
  await captureScreen(phone, 'devices/forget-other');
  await getButton(phone, 'Cancel').click();

  await phone.evaluate(() => window.preview.adapters.bluetooth.uartButton.setBatteryPercent(9));
  await setBluetoothStatus(phone, 'off');
  await phone.getByText('iTAG disconnected').waitFor({ state: 'hidden' });
  await phone.getByText('Scoring buttons').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'devices/bluetooth-off');
  await setBluetoothStatus(phone, 'denied');
  await captureScreen(phone, 'devices/denied');

  await getButton(phone, 'Back').click();
  await getButton(phone, 'Settings').click();
  await captureScreen(phone, 'devices/settings-rows');
});

// A toast keeps the language and the safe-area offset that it was shown with, so both are the same in every variant.
test('button notices on Live scoring', async ({ openPhone }) => {
  const mira = await createPlayer({ displayName: 'Mira Kessler' });
  const jan = await createPlayer({ displayName: 'Jan Winter' });
  const phone = await openPhone({ player: mira, path: '/settings/devices' });
  await testNewButton(phone);
  await getButton(phone, 'Finish pairing').click();
  await getButton(phone, /^Pair a second/).waitFor();
  await getButton(phone, 'Back').click();
  await openNewMatch(phone, [mira], [jan]);
  await recordPoints(phone, 'AABABBA');
  await holdLongTimers(phone);
  await captureScreen(phone, 'devices/live-connected');

  await setButtonsInRange(phone, false);
  await captureScreen(phone, 'devices/live-disconnected');
  await setButtonsInRange(phone, true);
  await phone.evaluate(() => window.preview.adapters.bluetooth.uartButton.setBatteryPercent(9));
  await captureScreen(phone, 'devices/live-low-battery');

  const opponentPhone = await openPhone({ player: jan });
  await getButton(opponentPhone, /^Follow it live/).click();
  await getButton(opponentPhone, 'Score on this phone').click();
  await phone.getByText('Jan is keeping score').waitFor();
  await sendButtonPress(phone, 'single');
  await captureScreen(phone, 'devices/live-not-counted');
});

test('iTag clicks that arrive together, in German', async ({ openPhone }) => {
  const mira = await createPlayer({ displayName: 'Mira Kessler' });
  const phone = await openPhone({ player: mira, path: '/settings/devices?section=buttons' });
  await testNewButton(phone, 'iTag');
  await getButton(phone, 'Finish pairing').click();
  await getButton(phone, /^Pair a second/).waitFor();
  await captureScreen(phone, 'devices/one-itag');
  await getButton(phone, 'Back').click();
  await openNewMatch(phone, [mira], [await createPlayer({ displayName: 'Jan Winter' })]);
  await recordPoints(phone, 'AABABBA');
  await holdLongTimers(phone);

  await phone.evaluate(() => {
    const { adapters, runtime } = window.preview;
    runtime.locale.setLanguage('de');
    adapters.bluetooth.iTag.sendPress('single');
    adapters.bluetooth.iTag.sendPress('single');
  });
  await phone.getByText('Knopfdruck nicht gezählt').waitFor();
  await captureScreen(phone, 'devices/live-ambiguous');
});
