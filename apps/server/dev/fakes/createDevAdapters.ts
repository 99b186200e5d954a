import { createSmtpMailer } from '../../src/adapters/mailer';
import type { ServerAdapters } from '../../src/adapters/serverAdapters';
import type { ServerConfig } from '../../src/config';
import { createFakeIdentityProviders, type FakeIdentityProviders } from './identityProviders';
import { createFakePurchaseVerifiers } from './purchaseVerifiers';
import { createFakePushSender, type FakePushSender } from './pushSender';

type DevAdapters = ServerAdapters & {
  pushSender: FakePushSender;
  identityProviders: FakeIdentityProviders;
};

export function createDevAdapters(config: ServerConfig, printLine: (line: string) => void): DevAdapters {
  return {
    clock: { getNow: () => new Date() },
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    pushSender: createFakePushSender(printLine),
    identityProviders: createFakeIdentityProviders(),
    purchaseVerifiers: createFakePurchaseVerifiers(),
  };
}
