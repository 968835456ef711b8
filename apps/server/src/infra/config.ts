import { PAYMENT_PROVIDERS, USUAL_WAIT_SECONDS } from '@food-delivery/domain';
import { isSupportedCountry } from 'libphonenumber-js';
import { type InferType, number, object, string, ValidationError } from 'yup';
import { isProxyAddress, splitProxies } from './http/proxy-list';
import { StartupError } from './startup-error';

// No message repeats a setting's value, which may hold a password.

const wholeNumber = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return number()
    .transform((_cast, raw: string) => (/^\d+$/.test(raw) ? Number(raw) : NaN))
    .typeError(message)
    .min(min, message)
    .max(max, message);
};

const url = (...protocols: string[]) =>
  string().test({
    message: `must be a URL that starts with ${protocols.map((name) => `${name}://`).join(' or ')}`,
    test: (value) => !value || protocols.includes(URL.parse(value)?.protocol.slice(0, -1) ?? ''),
  });

const choice = <const Value extends string>(values: readonly Value[]) =>
  string<Value>().oneOf(values, `must be one of ${values.join(', ')}`);

const settings = object({
  PORT: wholeNumber(1, 65_535).default(3000),
  HOST: string().default('127.0.0.1'),
  PUBLIC_URL: url('https', 'http').test({
    message: 'must have no path: the server needs a host name of its own',
    test: (value) => !value || (URL.parse(value)?.pathname ?? '/') === '/',
  }),
  TRUSTED_PROXIES: string().test({
    message: 'must be IP addresses or ranges with commas between, such as 127.0.0.1,10.0.0.0/24',
    test: (value) => splitProxies(value).every(isProxyAddress),
  }),
  DRAIN_SECONDS: wholeNumber(0, 300).default(0),
  METRICS_PORT: wholeNumber(1, 65_535),
  METRICS_HOST: string().default('127.0.0.1'),
  DATA_DIR: string().default('data'),
  DATABASE_URL: string().matches(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  COUNTRY: string()
    .uppercase()
    .test({
      message: 'must be a two-letter country code such as PH',
      test: (value) => !value || isSupportedCountry(value),
    }),
  CURRENCY: string()
    .uppercase()
    .test({
      message: 'must be a three-letter currency code such as PHP',
      test: (value) => !value || Intl.supportedValuesOf('currency').includes(value),
    }),
  PAYMENTS: choice(PAYMENT_PROVIDERS).default('transfer'),
  PAYMENT_WEBHOOK_TOKEN: string(),
  SMTP_URL: url('smtp', 'smtps'),
  MAIL_FROM: string(),
  OPERATOR: string(),
  PUSH: choice(['off', 'expo']).default('off'),
  EXPO_ACCESS_TOKEN: string(),
  APP_ID: string().matches(
    /^[a-z]\w*(\.[a-z]\w*)+$/i,
    'must be an app id such as org.example.food',
  ),
  APPLE_TEAM_ID: string().matches(/^[A-Z\d]{10}$/, 'must be ten capital letters and digits'),
  ANDROID_CERT_SHA256: string()
    .uppercase()
    .matches(
      /^(([\dA-F]{2}:){31}[\dA-F]{2}(\s*,\s*|$))+$/,
      'must be SHA-256 fingerprints such as AB:12:…, with commas between them',
    ),
  TOMTOM_API_KEY: string(),
  TOMTOM_URL: url('https', 'http').default('https://api.tomtom.com'),
  ACCEPT_TIMEOUT_SECONDS: wholeNumber(1, 86_400).default(USUAL_WAIT_SECONDS),
  MAX_WAITING_ORDERS: wholeNumber(1, 1_000_000).default(5),
  MAX_SOCKETS: wholeNumber(1, 1_000_000).default(20_000),
  MAX_ACCOUNT_SOCKETS: wholeNumber(1, 1_000_000).default(1_000),
  MAX_GUEST_SOCKETS: wholeNumber(0, 1_000_000).default(15_000),
  MAX_ADDRESS_SOCKETS: wholeNumber(1, 1_000_000).default(500),
  LOG_LEVEL: choice(['silent', 'error', 'warn', 'info']).default('warn'),
});

export type Config = InferType<typeof settings> & { PUBLIC_URL: string };

/** Validates the settings. One that is blank counts as not set. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const given = Object.keys(settings.fields).map(
    (name) => [name, environment[name]?.trim()] as const,
  );
  try {
    const config = settings.validateSync(Object.fromEntries(given.filter(([, value]) => value)));
    return { ...config, PUBLIC_URL: publicUrlOf(config) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new StartupError(`The setting ${error.path ?? ''} ${error.message}.`);
  }
}

function publicUrlOf({ PUBLIC_URL, HOST, PORT }: InferType<typeof settings>): string {
  const host = ['0.0.0.0', '::'].includes(HOST) ? 'localhost' : HOST;
  const address = PUBLIC_URL ?? `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
  const origin = URL.parse(address)?.origin;
  if (!origin) throw new StartupError('The setting HOST must be a host name or an IP address.');
  return origin;
}
