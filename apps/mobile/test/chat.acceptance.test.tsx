import { screen, waitFor } from '@testing-library/react-native';
import * as backend from '../../server/test/backend/backendClient';
import { createDirectChat, listContents, sendProposal } from '../../server/test/chat';
import { pressButton, renderApp } from './renderApp';

test('acceptance check 10: accepting a proposal and tapping Start match creates a match of both members', async () => {
  const { mara, lena, conversationId } = await createDirectChat(backend);
  await sendProposal(lena, conversationId, { proposalAt: new Date(Date.now() + 3_600_000).toISOString() });
  const { getPathname } = renderApp({ player: mara, url: `/chats/${conversationId}` });

  await pressButton('Accept');
  await screen.findByText(/^You accepted/);
  await pressButton('Start match');
  await screen.findByRole('heading', { name: 'New match' });
  await pressButton('Start match');

  await waitFor(async () =>
    expect(await listContents(lena, conversationId)).toMatchObject([
      { kind: 'proposal', state: 'accepted' },
      { kind: 'answer' },
      { kind: 'match', sideA: [{ userId: mara.id }], sideB: [{ userId: lena.id }] },
    ]),
  );
  expect(getPathname()).toMatch(/^\/matches\/.+\/live$/);
});
