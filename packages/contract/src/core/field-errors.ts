import { type InferType, type AnyObjectSchema, ValidationError } from 'yup';

/** Why a field was refused. The wording is for API callers; the app words each code itself. */
const FIELD_CAUSES = {
  required: 'is required',
  invalid: 'is not valid',
  'too-short': 'must have at least {limit} characters',
  'too-long': 'must have at most {limit} characters',
  'too-small': 'must be at least {limit}',
  'too-large': 'must be at most {limit}',
  'too-few': 'must have at least {limit}',
  'too-many': 'must have at most {limit}',
  'whole-number': 'must be a whole number',
  'amount-zero': 'must be more than zero',
  'amount-negative': 'must not be negative',
  'amount-too-large': 'is too large an amount',
  'invalid-email': 'is not an email address',
  'invalid-phone': 'is not a phone number',
  'invalid-date': 'is not a date in ISO 8601 form',
  'invalid-time': 'is not a time of day such as 18:30',
  'invalid-timezone': 'is not a time zone such as Asia/Manila',
  'invalid-promo-code': 'may hold only letters, digits, hyphens and underscores',
  'invalid-percentage': 'must be from 0 to 100, with at most two decimals',
  'invalid-image': 'is not a JPEG, PNG or WebP picture',
  'empty-span': 'must differ from the opening time; all day is 00:00 to 24:00',
  'zero-cap': 'must be more than zero, or null for no cap',
  'ends-before-start': 'must not be before the start',
  'range-too-long': 'must be at most {limit} days after the start',
  'pick-range': 'asks for more picks than the group allows',
  'price-below-zero': 'would fall below zero with the cheapest choices',
  'acknowledgment-required': 'must be accepted: this is not an accredited POS',
  'below-total': "must be at least the order's total",
  'more-than-held': 'is more than this person holds',
  'more-than-due': 'is more than is due',
  'less-than-refunded': 'is less than has been refunded already',
  'invalid-account-number': 'is not a wallet or bank account number',
  'invalid-reference': 'must be 4 to 40 letters and digits',
  'consent-required': 'must be given: the restaurant sees and keeps these details',
  'no-job': 'must be true unless `isRider` is: a member works in the kitchen, rides, or both',
  'wrong-code': 'is wrong, used or expired',
  'no-account': 'has no account',
  taken: 'is already in use',
  unknown: 'matches nothing here',
  incorrect: 'is not correct',
} as const;

export type FieldErrorCode = keyof typeof FIELD_CAUSES;

export interface FieldError {
  /** A path such as `lines.0.qty`. */
  field: string;
  code: FieldErrorCode;
  limit?: number;
}

export function describeFieldError({ field, code, limit }: FieldError): string {
  return `${field || 'The body'} ${FIELD_CAUSES[code].replace('{limit}', String(limit))}`;
}

const isFieldErrorCode = (message: string): message is FieldErrorCode => message in FIELD_CAUSES;

/** Our schemas give a code as each rule's message; yup's own checks are of presence and type. */
function toFieldError({ path = '', message, type, params }: ValidationError): FieldError {
  const field = path.replace(/\[(\d+)\]/g, '.$1');
  if (!isFieldErrorCode(message)) {
    return { field, code: type === 'optionality' || type === 'nullable' ? 'required' : 'invalid' };
  }
  const limit = params?.min ?? params?.max;
  return { field, code: message, ...(typeof limit === 'number' && { limit }) };
}

type Checked<Value> = { value: Value; errors?: undefined } | { errors: FieldError[] };

/** Tidies and checks an input, for forms and server alike. Each field gives its first error. */
export function check<S extends AnyObjectSchema>(schema: S, input: unknown): Checked<InferType<S>> {
  try {
    const options = { abortEarly: false, stripUnknown: true, disableStackTrace: true };
    return { value: schema.validateSync(input, options) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const byField = new Map<string, FieldError>();
    for (const fieldError of error.inner.map(toFieldError)) {
      if (!byField.has(fieldError.field)) byField.set(fieldError.field, fieldError);
    }
    return { errors: [...byField.values()] };
  }
}
