import { codeInput, emailInput, resetInput, type Session } from '@food-delivery/contract';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { signInWith } from '../../../data/session';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { useGoBack } from '../../../shell/use-go-back';
import { Banner } from '../../../ui/banner';
import { EmailField, NewPasswordField, signInFailures } from '../../common/identity/auth-fields';
import { AuthLayout } from '../../common/identity/auth-layout';
import { CodeField, mailCode } from '../../common/identity/code-field';
import { askForPassword } from '../profile/password-sheet';

export function EmailCodeScreen() {
  const { t } = useTranslation();
  return (
    <AskForEmail title={t('auth.codeTitle')} message={t('auth.codeIntro')}>
      {(email) => <CodeSignIn email={email} />}
    </AskForEmail>
  );
}

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  return (
    <AskForEmail title={t('auth.resetTitle')} message={t('auth.resetIntro')}>
      {(email) => <PasswordReset email={email} />}
    </AskForEmail>
  );
}

function AskForEmail({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: (email: string) => ReactNode;
}) {
  const { t } = useTranslation();
  const goBack = useGoBack('SignIn');
  const [sentTo, setSentTo] = useState<string>();
  const form = useContractForm(emailInput, { email: '' }, signInFailures);
  const submit = form.submitWith(({ email }) => mailCode(email).then(() => setSentTo(email)));

  return (
    <AuthLayout
      title={title}
      intro={sentTo ? undefined : { icon: Mail, message }}
      onBack={sentTo ? () => setSentTo(undefined) : goBack}
    >
      {sentTo ? (
        children(sentTo)
      ) : (
        <ShortForm form={form} label={t('auth.sendCode')} onSubmit={submit}>
          <EmailField onSubmitEditing={submit} />
        </ShortForm>
      )}
    </AuthLayout>
  );
}

function CodeSignIn({ email }: { email: string }) {
  const { t } = useTranslation();
  const form = useContractForm(codeInput, { code: '' }, signInFailures);
  const submit = form.submitWith(async ({ code }) => {
    // The endpoint answers with a whole session whenever it is given a code.
    const request = () =>
      api.useEmailCode({ body: { email, code } }) as Promise<
        Session & { wasPasswordRemoved: boolean }
      >;
    if ((await signInWith(request)).wasPasswordRemoved) askForPassword();
  });

  return (
    <ShortForm form={form} label={t('auth.signIn')} onSubmit={submit}>
      <CodeField email={email} onSubmitEditing={submit} />
      <Banner tone="neutral" message={t('auth.codeWarning')} />
    </ShortForm>
  );
}

function PasswordReset({ email }: { email: string }) {
  const { t } = useTranslation();
  const form = useContractForm(resetInput, { code: '', password: '' }, signInFailures);
  const submit = form.submitWith((typed) =>
    signInWith(() => api.resetPassword({ body: { ...typed, email } })),
  );

  return (
    <ShortForm form={form} label={t('auth.resetAction')} onSubmit={submit}>
      <CodeField email={email} />
      <NewPasswordField label={t('auth.newPassword')} onSubmitEditing={submit} />
    </ShortForm>
  );
}
