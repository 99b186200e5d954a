import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLingui } from '@lingui/react/macro';
import { getErrorCode } from '@table-tennis/client';
import { EmailSchema } from '@table-tennis/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button, Column, DisplayText, FormTextField, TableIllustration, Text, useWindowClass } from '../../ui';
import { ProviderSignInButtons } from './ProviderSignInButtons';
import { SignInErrorBanner } from './SignInErrorBanner';
import { TermsNotice } from './TermsNotice';
import { useSendCodeMutation, type SentCode } from './useSendCodeMutation';

const EmailFormSchema = v.object({ email: EmailSchema });

type EmailStepProps = { initialEmail: string; onCodeSent: (sentCode: SentCode) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useLingui();
  const sendCode = useSendCodeMutation();
  const { isShort, isNarrow } = useWindowClass();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(EmailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(({ email }) =>
    sendCode.mutate(email, { onSuccess: (kind) => onCodeSent({ email, kind }) }),
  );
  const isUnreachable = sendCode.isError && getErrorCode(sendCode.error) === 'UNREACHABLE';

  return (
    <>
      <Column align="center" justify="center" style={{ flexGrow: 1 }}>
        <TableIllustration width={isShort ? 150 : 310} />
      </Column>
      <Column gap={4} style={{ marginBottom: isShort ? 0 : 20 }}>
        <DisplayText role="heading" size={isShort ? 38 : 52} color="onHero">
          {t`Every point counts.`}
        </DisplayText>
        {/* On the smallest phones, this line would push the terms out of view. */}
        {!(isShort && isNarrow) && (
          <Text color="onHeroMuted">{t`Keep score, earn a rating and find your next opponent.`}</Text>
        )}
      </Column>
      <FormTextField
        control={control}
        name="email"
        label={t`Email address`}
        isLabelHidden
        isOnHero
        icon={Mail}
        invalidMessage={t`Enter an email address like name@example.com.`}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      {sendCode.isError && <SignInErrorBanner error={sendCode.error} />}
      <Button
        label={isUnreachable ? t`Try again` : t`Send me a code`}
        isLoading={sendCode.isPending}
        onPress={() => void submitForm()}
      />
      <ProviderSignInButtons onCodeSent={onCodeSent} />
      <TermsNotice />
    </>
  );
}
