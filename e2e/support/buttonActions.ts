import type { Page } from '@playwright/test';
import type { PressKind } from '../../apps/mobile/src/features/buttons/buttonDecoder';
import { getButton } from './phoneActions';

type FakeButtonKey = 'uartButton' | 'iTag';

export function sendButtonPress(phone: Page, kind: PressKind, buttonKey: FakeButtonKey = 'uartButton') {
  return phone.evaluate(([key, pressKind]) => window.preview.adapters.bluetooth[key].sendPress(pressKind), [
    buttonKey,
    kind,
  ] as const);
}

/** Goes from Devices through the scan and the test press to the last step of pairing. */
export async function testNewButton(phone: Page, buttonKey: FakeButtonKey = 'uartButton') {
  await getButton(phone, /^Pair a (second )?button/).click();
  await getButton(phone, 'Search for buttons').click();
  await getButton(phone, buttonKey === 'iTag' ? /^iTAG/ : /^Score Button/).click();
  await phone.getByText('Press your button').waitFor();
  await sendButtonPress(phone, 'single', buttonKey);
  await getButton(phone, 'Finish pairing').waitFor();
}
