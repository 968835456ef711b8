import type { Proof, User } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session-state';
import { PasswordField } from './auth-fields';
import { CodeField } from './code-field';

export const blankProof = ({ hasPassword }: User): Proof =>
  hasPassword ? { password: '' } : { code: '' };

/** The password or, for someone who has none, the code that has just been mailed to them. */
export function ProofField() {
  const { t } = useTranslation();
  const { email, hasPassword } = useUser();
  return hasPassword ? <PasswordField label={t('auth.password')} /> : <CodeField email={email} />;
}
