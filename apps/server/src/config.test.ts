import { expect, test } from 'vitest';
import { readServerConfig } from './config';

const environment = {
  DATABASE_URL: 'postgresql://app:secret@db/table_tennis',
  SMTP_URL: 'smtps://app:secret@mail.example.com',
  MAIL_FROM: 'codes@example.com',
  JWT_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://tt.example.com/',
};

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readServerConfig(environment)).toMatchObject({ host: '127.0.0.1', port: 3000, trustedProxies: undefined });
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(readServerConfig(environment).publicUrl).toBe('https://tt.example.com');
});

test('the error names every invalid variable, and no value', () => {
  const readInvalidConfig = () =>
    readServerConfig({ ...environment, SMTP_URL: '', JWT_SECRET: 'hunter2', PORT: '80a' });

  expect(readInvalidConfig).toThrow(
    new Error(
      'Invalid environment variables:\n  SMTP_URL is required\n  JWT_SECRET must have at least 32 characters\n  PORT must be a whole number',
    ),
  );
});
