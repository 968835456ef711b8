import { invalidField } from '@food-delivery/contract';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Installation } from './installation';

/** The `phone` field, as typed, in E.164 form. */
export function normalisePhone(typed: string, { country }: Installation): string {
  const phone = parsePhoneNumberFromString(
    typed,
    isSupportedCountry(country) ? country : undefined,
  );
  if (!phone?.isValid()) throw invalidField('phone', 'invalid-phone');
  return phone.number;
}
