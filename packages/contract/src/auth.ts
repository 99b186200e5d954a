import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { EmptyResponseSchema, LanguageSchema } from './fields';

export const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.rfcEmail(),
  v.regex(/@.+\./, 'must have a domain with a dot'),
);

/** An address gets a backup code once it has reached its limit of standard codes. */
export const EMAIL_CODE_LENGTHS = { standard: 6, backup: 15 };
export type EmailCodeKind = keyof typeof EMAIL_CODE_LENGTHS;

export const EmailCodeSchema = v.pipe(
  v.string(),
  v.transform((code) => code.replace(/[\s-]/g, '')),
  v.digits(),
  v.check(
    (code) => Object.values(EMAIL_CODE_LENGTHS).includes(code.length),
    `must have ${EMAIL_CODE_LENGTHS.standard} or ${EMAIL_CODE_LENGTHS.backup} digits`,
  ),
);

/** The TOO_MANY_REQUESTS error of `sendEmailCode` for an address that has been mailed a valid backup code. */
export const BackupCodeErrorSchema = v.object({ data: v.object({ hasBackupCode: v.literal(true) }) });

export const PROVIDER_NAMES = ['apple', 'google'] as const;
export type ProviderName = (typeof PROVIDER_NAMES)[number];

const ProviderValueSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(8_192));

/** The client must resend the credentials, with the `code` that `sendEmailCode` mails to `data.email`. */
export const EmailCodeRequiredErrorSchema = v.object({
  code: v.literal('EMAIL_CODE_REQUIRED'),
  data: v.object({ email: v.string() }),
});

const IDENTITY_ENTRIES = { identityToken: ProviderValueSchema, code: v.optional(EmailCodeSchema) };

const ProviderCredentialsSchema = v.variant('provider', [
  v.object({
    provider: v.literal('apple'),
    ...IDENTITY_ENTRIES,
    /** The random value whose SHA-256 hash, in hexadecimal, is the token's nonce claim. */
    nonce: ProviderValueSchema,
    authorizationCode: ProviderValueSchema,
  }),
  v.object({ provider: v.literal('google'), ...IDENTITY_ENTRIES }),
]);
export type ProviderCredentials = v.InferOutput<typeof ProviderCredentialsSchema>;

const CredentialsSchema = v.variant('provider', [
  v.object({ provider: v.literal('email'), email: EmailSchema, code: EmailCodeSchema }),
  ...ProviderCredentialsSchema.options,
]);

export const SessionSchema = v.object({
  token: v.string(),
  userId: v.string(),
  /** Null until the user has saved a profile. */
  displayName: v.nullable(v.string()),
});
export type Session = v.InferOutput<typeof SessionSchema>;

export const authContract = {
  listProviders: oc
    .route({ method: 'GET', path: '/v1/auth/providers', summary: 'List the configured sign-in providers' })
    .output(v.object({ providers: v.array(v.picklist(PROVIDER_NAMES)) })),
  sendEmailCode: oc
    .route({ method: 'POST', path: '/v1/auth/email-codes', summary: 'Mail a sign-in code' })
    .input(v.object({ email: EmailSchema, language: v.optional(LanguageSchema) }))
    .output(EmptyResponseSchema),
  createSession: oc
    .route({ method: 'POST', path: '/v1/auth/sessions', summary: 'Sign in, creating the account if needed' })
    .input(CredentialsSchema)
    .output(SessionSchema),
  renewSession: oc
    .route({ method: 'POST', path: '/v1/auth/sessions/current/renewal', summary: 'Extend the session' })
    .output(v.object({ token: v.string() })),
  deleteSession: oc
    .route({ method: 'DELETE', path: '/v1/auth/sessions/current', summary: 'Sign out' })
    .output(EmptyResponseSchema),
};
