import { createPlayer } from '../apps/server/test/backend/backendClient';
import { expect, test } from './support/fixtures';
import { getButton, getScoreHalf, tapPoint } from './support/phoneActions';

test('a match moves to a second phone halfway, and both phones show the result and the new ratings', async ({
  openPhone,
}) => {
  const maraPhone = await openPhone({ player: await createPlayer({ displayName: 'Mara Keller' }) });
  const quirinPhone = await openPhone({ player: await createPlayer({ displayName: 'Quirin Zeller' }) });

  await test.step('Mara starts the match and scores the first game', async () => {
    await getButton(maraPhone, 'New match').click();
    await getButton(maraPhone, 'Choose opponent').click();
    await maraPhone.getByLabel('Player or guest name').fill('quirin');
    await getButton(maraPhone, /^Quirin Zeller/).click();
    await maraPhone.getByRole('radio', { name: '3' }).click();
    await getButton(maraPhone, 'Start match').click();
    for (let pointIndex = 0; pointIndex < 11; pointIndex += 1) await tapPoint(maraPhone, 'Mara Keller');
  });

  await test.step('Quirin sees it live, takes over and scores the second game', async () => {
    await getButton(quirinPhone, /^Follow it live/).click();
    await expect(getScoreHalf(quirinPhone, 'Mara Keller')).toHaveAccessibleName(/0 points, 1 game/);
    await getButton(quirinPhone, 'Score on this phone').click();
    await expect(maraPhone.getByText('Quirin is keeping score')).toBeVisible();
    await getButton(quirinPhone, 'Start game 2').click();
    await tapPoint(quirinPhone, 'Quirin Zeller');
    for (let pointIndex = 0; pointIndex < 11; pointIndex += 1) await tapPoint(quirinPhone, 'Mara Keller');
    await getButton(quirinPhone, 'Confirm result').click();
  });

  for (const phone of [maraPhone, quirinPhone]) {
    await expect(phone.getByLabel('Quirin Zeller. Games won: 0. Points: 0, 1')).toBeVisible();
    await expect(getButton(phone, /^Mara Keller 1200 1216/)).toBeVisible();
    await expect(getButton(phone, /^Quirin Zeller 1200 1184/)).toBeVisible();
  }
});
