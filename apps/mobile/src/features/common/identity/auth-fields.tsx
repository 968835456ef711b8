import { isProblem } from '@food-delivery/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../forms/form-text-field';
import { i18n } from '../../../i18n';
import { describeError } from '../../../i18n/describe-error';
import { Field } from '../../../ui/field';
import { RadioGroup } from '../../../ui/radio-group';

// Each field belongs to the form that surrounds it, and knows its own keyboard and autofill.

interface Submits {
  onSubmitEditing?: () => void;
}

export const signInFailures = {
  describeFailure: (error: unknown) =>
    isProblem(error) && error.status < 500 ? describeError(error) : i18n.t('auth.unreachable'),
};

export function EmailField(props: Submits) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField({
  name = 'password',
  label,
  ...props
}: Submits & { name?: string; label: string }) {
  return (
    <FormTextField
      {...props}
      name={name}
      label={label}
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
    />
  );
}

export function NewPasswordField(props: Submits & { label: string }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      name="password"
      hint={t('auth.passwordHint')}
      secureTextEntry
      autoComplete="new-password"
      autoCapitalize="none"
    />
  );
}

export function ContactFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        name="phone"
        label={t('auth.phone')}
        hint={t('auth.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

export function RoleField() {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController<{ role: string }>({ name: 'role' });
  const options = (['customer', 'owner'] as const).map((role) => ({
    value: role,
    label: t(`auth.roles.${role}`),
  }));
  return (
    <Field label={t('auth.role')}>
      <RadioGroup label={t('auth.role')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
