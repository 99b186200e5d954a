import type { IdentityProviders } from './identityProviders';
import type { Mailer } from './mailer';
import type { PurchaseVerifiers } from './purchaseVerifiers';
import type { PushSender } from './pushSender';

type Clock = { getNow: () => Date };

/** Every outside service. The entry point passes them in. */
export type ServerAdapters = {
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  identityProviders: IdentityProviders;
  purchaseVerifiers: PurchaseVerifiers;
};
