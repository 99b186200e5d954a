import type { Environment, ServerConfig } from '../config';
import { createIdentityProviders } from './identityProviders';
import { createSmtpMailer } from './mailer';
import { createPurchaseVerifiers } from './purchaseVerifiers';
import { createExpoPushSender } from './pushSender';
import type { ServerAdapters } from './serverAdapters';

export function createProductionAdapters(config: ServerConfig, environment: Environment): ServerAdapters {
  return {
    clock: { getNow: () => new Date() },
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    pushSender: createExpoPushSender(environment),
    identityProviders: createIdentityProviders(environment),
    purchaseVerifiers: createPurchaseVerifiers(environment),
  };
}
