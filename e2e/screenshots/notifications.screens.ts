import { randomUUID } from 'node:crypto';
import { createPlayer } from '../../apps/server/test/backend/backendClient';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen, failRequests, stallRequests } from './captureScreen';
import { holdLongTimers } from './holdLongTimers';

const path = '/settings/notifications';

test('notification settings and notices', async ({ openPhone }) => {
  const player = await createPlayer({ displayName: 'Mira Kessler' });
  const phone = await openPhone({ player, path });
  await phone.getByRole('switch', { name: /^Club requests/ }).click();
  await captureScreen(phone, 'notifications/undecided');

  await phone.evaluate(() => window.preview.adapters.push.setPermission('undecided', 'denied'));
  await getButton(phone, 'Allow notifications').click();
  await captureScreen(phone, 'notifications/denied');

  await phone.reload();
  await getButton(phone, 'Allow notifications').click();
  await captureScreen(phone, 'notifications/allowed');

  await getButton(phone, 'Back').click();
  await holdLongTimers(phone);
  const { api } = await createPlayer({ displayName: 'Maximiliane Hohenstein-Waldeck' });
  const { id: conversationId } = await api.chat.openConversation({ userIds: [player.id] });
  const proposalAt = new Date(Date.now() + 2 * 86_400_000).toISOString();
  await api.chat.sendMessage({
    conversationId,
    messageId: randomUUID(),
    content: { kind: 'proposal', proposalAt, isChallenge: true, body: 'Best of five?' },
  });
  await phone.getByText(/challenges you/).waitFor();
  await captureScreen(phone, 'notifications/notice');
});

test('notification settings without data', async ({ openPhone }) => {
  const player = await createPlayer();
  const loadingPhone = await openPhone({ player, path, beforeLoad: stallRequests() });
  await getButton(loadingPhone, 'Allow notifications').click();
  await captureScreen(loadingPhone, 'notifications/loading');

  const offlinePhone = await openPhone({ player, path, beforeLoad: failRequests() });
  await getButton(offlinePhone, 'Allow notifications').click();
  await getButton(offlinePhone, 'Try again').waitFor();
  await captureScreen(offlinePhone, 'notifications/error');
});
