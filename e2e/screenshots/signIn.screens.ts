import { createPlayer, createSessionFor, getLatestMail, runSql } from '../../apps/server/test/backend/backendClient';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen, failRequests } from './captureScreen';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.getByLabel('Email address').waitFor();
  await captureScreen(phone, 'sign-in/email');

  await phone.getByLabel('Email address').fill('newcomer@example');
  await getButton(phone, 'Send me a code').click();
  await captureScreen(phone, 'sign-in/email-invalid');

  await phone.getByLabel('Email address').fill('newcomer@example.com');
  await getButton(phone, 'Send me a code').click();
  await phone.getByText('Check your email').waitFor();
  await captureScreen(phone, 'sign-in/code');

  const { code } = await getLatestMail('newcomer@example.com');
  await phone.getByLabel('Code', { exact: true }).fill(code === '123456' ? '654321' : '123456');
  await phone.getByText('That code is wrong').waitFor();
  await captureScreen(phone, 'sign-in/code-wrong');
});

test('sign-in with a backup code', async ({ openPhone }) => {
  const { email, api } = await createPlayer({ email: 'nina.berger@example.com' });
  for (let codeIndex = 0; codeIndex < 8; codeIndex += 1) {
    await api.auth.sendEmailCode({ email });
    await runSql('DELETE FROM email_codes WHERE email = $1', [email]);
  }
  const phone = await openPhone();
  await phone.getByLabel('Email address').fill(email);
  await getButton(phone, 'Send me a code').click();
  await phone.getByLabel('Code', { exact: true }).fill('48203 90684 20358');
  await phone.getByText('That code is wrong').waitFor();
  await captureScreen(phone, 'sign-in/backup-code-wrong');
});

test('sign-in without a server', async ({ openPhone }) => {
  const phone = await openPhone({ beforeLoad: failRequests() });
  await phone.getByLabel('Email address').fill('mara@example.com');
  await getButton(phone, 'Send me a code').click();
  await getButton(phone, 'Try again').waitFor();
  await captureScreen(phone, 'sign-in/unreachable');
});

test('onboarding', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('onboarding@example.com') });
  await phone.getByLabel('Your name').waitFor();
  await captureScreen(phone, 'sign-in/onboarding');

  await getButton(phone, 'Start playing').click();
  await captureScreen(phone, 'sign-in/onboarding-errors');

  await phone.evaluate(() => window.preview.adapters.location.setResult({ status: 'denied' }));
  await getButton(phone, 'Use my location').click();
  await captureScreen(phone, 'sign-in/onboarding-location-denied');

  await getButton(phone, /^Country/).click();
  await captureScreen(phone, 'sign-in/country-picker');
});
