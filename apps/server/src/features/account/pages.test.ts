import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer({ environment: { OPERATOR_NAME: 'Spin & <Loop> Ltd' } });

async function getPage(path: string, headers = {}) {
  return (await fetch(server.url + path, { headers })).text();
}

async function submitForm(fields: Record<string, string>, path = '/delete-account') {
  const response = await fetch(server.url + path, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, html: await response.text() };
}

async function requestDeletionCode(email: string) {
  await submitForm({ email });
  return (await server.getLatestMail(email)).code;
}

describe('the legal pages', () => {
  test.each(['/terms', '/privacy', '/contact'])(
    '%s names the operator, as text, and by default the sender of the mails',
    async (path) => {
      expect(await getPage(path)).toMatch(/Spin &amp; &lt;Loop&gt; Ltd.*mailto:test@example\.com/);
    },
  );

  test.each([
    ['/privacy?language=it', 'Informativa sulla privacy'],
    ['/privacy?language=xx', 'Datenschutzerklärung'],
    ['/privacy', 'Datenschutzerklärung'],
  ])('%s in a German browser has the title %s', async (path, expectedTitle) => {
    expect(await getPage(path, { 'accept-language': 'de-AT' })).toContain(`<h1>${expectedTitle}</h1>`);
  });
});

describe('the deletion page', () => {
  test('deletes the account for the mailed code, whatever the letter case of the address', async () => {
    const { email, api } = await server.createPlayer();
    const code = await requestDeletionCode(email);

    const { html } = await submitForm({ email: ` ${email.toUpperCase()}`, code });

    expect(html).toContain('Your account has been deleted');
    await expect(api.me.get()).rejects.toMatchObject({ status: 401 });
  });

  test('does not accept a sign-in code', async () => {
    const { email, api } = await server.createPlayer();
    await server.anonymousApi.auth.sendEmailCode({ email });

    const { html } = await submitForm({ email, code: (await server.getLatestMail(email)).code });

    expect(html).toContain('That code is wrong');
    expect(await api.me.get()).toMatchObject({ email });
  });

  test('mails a code that opens no session', async () => {
    const { email } = await server.createPlayer();
    const code = await requestDeletionCode(email);

    await expect(server.anonymousApi.auth.createSession({ provider: 'email', email, code })).rejects.toMatchObject({
      code: 'INVALID_CODE',
    });
  });

  test('does not reveal whether an address has an account', async () => {
    const { email } = await server.createPlayer();

    const knownPage = await submitForm({ email });
    const unknownPage = await submitForm({ email: 'unknown@example.com' });

    expect(knownPage.html.replaceAll(email, 'unknown@example.com')).toBe(unknownPage.html);
  });

  test('tells the holder of a code that the address has no account', async () => {
    const email = 'nobody@example.com';

    const { html } = await submitForm({ email, code: await requestDeletionCode(email) });

    expect(html).toContain('No account uses this address');
  });

  test('shows a malformed address again, as text, with an error', async () => {
    const { status, html } = await submitForm({ email: '"><script>' });

    expect(status).toBe(400);
    expect(html).toMatch(/value="&quot;&gt;&lt;script&gt;".*Enter an email address/);
  });

  test('answers a second request within 30 s with the code form and a notice', async () => {
    await submitForm({ email: 'twice@example.com' });

    expect((await submitForm({ email: 'twice@example.com' })).html).toMatch(/name="code".*Too many attempts/);
  });

  test('answers a request without a body with 400', async () => {
    expect((await fetch(`${server.url}/delete-account`, { method: 'POST' })).status).toBe(400);
  });

  test('does not make the API accept forms', async () => {
    expect((await submitForm({ email: 'form@example.com' }, '/v1/auth/email-codes')).status).toBe(415);
  });
});
