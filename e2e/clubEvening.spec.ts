import { createPlayer, getLatestMail, runSql } from '../apps/server/test/backend/backendClient';
import { createTestClub } from '../apps/server/test/clubs';
import { playMatch } from '../apps/server/test/matches';
import { sendButtonPress, testNewButton } from './support/buttonActions';
import { expect, test } from './support/fixtures';
import { advancePhoneClock, getButton } from './support/phoneActions';
import { decodeQrCode, expectScreenScore, pairTableScreen, scanQrCode } from './support/tableScreen';

// Also covers a month that begins during the test.
const EXHAUST_QUOTA_SQL = `
  INSERT INTO quota_months (user_id, month, used_match_count)
  SELECT DISTINCT id, get_quota_month(instant, time_zone), 10
  FROM users, unnest(ARRAY[now(), now() + interval '1 hour']) AS instant WHERE id = $1
  ON CONFLICT (user_id, month) DO UPDATE SET used_match_count = 10`;

test("a new player's first club evening, from the invitation to a subscription", async ({ openPhone, openPage }) => {
  const email = 'nina@example.com';
  const olga = await createPlayer({ displayName: 'Olga Petrova' });
  const club = await createTestClub(olga, { name: 'TTV Abendrot' });
  const piet = await club.addMember(await createPlayer({ displayName: 'Piet Jansen' }));
  await club.addMember(await createPlayer({ displayName: 'Rosa Marino' }));
  const tableScreen = await pairTableScreen(await openPage(), await club.createPairingCode());
  const olgaPhone = await openPhone({ player: olga, path: `/clubs/${club.clubId}/requests` });
  const phone = await openPhone({ path: `/clubs/${club.clubId}` });

  async function pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await getButton(phone, name).click();
  }

  async function scoreWithButton(pointCount: number) {
    for (let pointIndex = 0; pointIndex < pointCount; pointIndex += 1) {
      await advancePhoneClock(phone);
      await sendButtonPress(phone, 'single');
    }
  }

  await test.step("Nina opens the club's link, signs up and joins", async () => {
    await phone.getByLabel('Email address').fill(email);
    await pressButtons('Send me a code');
    await phone.getByText('Check your email').waitFor();
    await phone.getByLabel('Code', { exact: true }).fill((await getLatestMail(email)).code);
    await phone.getByLabel('Your name').fill('Nina Falk');
    await pressButtons('Use my location');
    await phone.getByText('Bavaria').waitFor();
    await pressButtons('Start playing', 'Ask to join');
    await getButton(olgaPhone, 'Approve').click();
  });

  await test.step('she challenges Olga, who accepts', async () => {
    await pressButtons(/^Olga Petrova/, 'Challenge', 'Send challenge');
    await getButton(olgaPhone, /Nina Falk.*challenge/i).click();
    await getButton(olgaPhone, 'Accept').click();
    await expect(phone.getByText(/^Olga accepted/)).toBeVisible();
    await pressButtons('Back', 'Back', 'Back');
  });

  await test.step('she pairs a button, scans the table and starts a doubles match', async () => {
    await pressButtons('Settings', /^Scoring button/);
    await testNewButton(phone);
    await pressButtons('Finish pairing', 'Back', 'Back', 'Scan table');
    await scanQrCode(phone, await decodeQrCode(tableScreen));
    await phone.getByRole('radio', { name: 'Doubles' }).click();
    await phone.getByRole('radio', { name: '3' }).click();
    await pressButtons('Add Rosa Marino', 'Add Olga Petrova', 'Add Piet Jansen', 'Start match');
    await expectScreenScore(tableScreen, ['Nina & Rosa 0', 'Olga & Piet 0']);
    await phone.getByText('Game 1').waitFor();
  });

  await test.step('the network drops, and no point is lost', async () => {
    await scoreWithButton(3);
    await phone.context().setOffline(true);
    await scoreWithButton(4);
    await phone.context().setOffline(false);
    await expectScreenScore(tableScreen, ['Nina & Rosa 7', 'Olga & Piet 0']);
    await scoreWithButton(15);
    await pressButtons('Confirm result');
    await expect(getButton(phone, /^Nina Falk 1200 1216/)).toBeVisible();
    await pressButtons('Done');
  });

  const [nina] = await runSql('SELECT id FROM users WHERE email = $1', [email]);

  await test.step('she disputes a match that she never played, and gets her rating back', async () => {
    await playMatch(piet, nina);
    await expect(phone.getByText('1199', { exact: true })).toBeVisible();
    await pressButtons('Dispute', 'Dispute result');
    await expect(phone.getByText('1216', { exact: true })).toBeVisible();
  });

  await test.step('she runs out of free matches and subscribes', async () => {
    await runSql(EXHAUST_QUOTA_SQL, [nina.id]);
    await phone.reload();
    await phone.getByText('0 of 10 matches left').waitFor();
    await pressButtons('New match', /^Get Plus/);
    await expect(getButton(phone, 'Start match')).toBeVisible();
  });
});
