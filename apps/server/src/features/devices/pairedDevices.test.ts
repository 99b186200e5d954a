import { MAX_PAIRED_DEVICE_COUNT } from '@table-tennis/contract';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

const BUTTON = {
  id: 'button-1',
  kind: 'button',
  name: 'Blue button',
  lastSeenAt: '2027-01-15T19:00:00.000Z',
  batteryPercent: 80,
} as const;

test('saving a device again replaces it', async () => {
  const { api } = await server.createPlayer();
  await api.devices.save(BUTTON);

  await api.devices.save({ ...BUTTON, name: 'Red button', batteryPercent: null });

  expect(await api.devices.list()).toEqual({ devices: [{ ...BUTTON, name: 'Red button', batteryPercent: null }] });
});

test('deleting a device twice succeeds', async () => {
  const { api } = await server.createPlayer();
  await api.devices.save(BUTTON);

  await api.devices.delete({ id: BUTTON.id });
  await api.devices.delete({ id: BUTTON.id });

  expect(await api.devices.list()).toEqual({ devices: [] });
});

test('another user who uses the same id changes nothing for the owner', async () => {
  const [owner, otherUser] = await Promise.all([server.createPlayer(), server.createPlayer()]);
  await owner.api.devices.save(BUTTON);

  await otherUser.api.devices.save({ ...BUTTON, name: 'Other name' });
  await otherUser.api.devices.delete({ id: BUTTON.id });

  expect(await owner.api.devices.list()).toEqual({ devices: [BUTTON] });
  expect(await otherUser.api.devices.list()).toEqual({ devices: [] });
});

test('a device beyond the limit replaces the one seen longest ago', async () => {
  const { api } = await server.createPlayer();
  await api.devices.save({ ...BUTTON, id: 'oldest', lastSeenAt: '2026-01-01T00:00:00Z' });

  for (let index = 0; index < MAX_PAIRED_DEVICE_COUNT; index += 1)
    await api.devices.save({ ...BUTTON, id: `button-${index}` });

  const deviceIds = (await api.devices.list()).devices.map(({ id }) => id);
  expect(deviceIds).toHaveLength(MAX_PAIRED_DEVICE_COUNT);
  expect(deviceIds).not.toContain('oldest');
});

test.each([
  { name: '  ' },
  { name: 'x'.repeat(31) },
  { name: 'a\u0000b' },
  { batteryPercent: 101 },
  { batteryPercent: 0.5 },
  { kind: 'phone' },
  { lastSeenAt: 'yesterday' },
])('a device with %j is refused', async (invalidFields) => {
  const { api } = await server.createPlayer();

  await expect(api.devices.save({ ...BUTTON, ...invalidFields })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});
