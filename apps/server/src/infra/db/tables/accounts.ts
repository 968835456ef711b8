import type { AddressInput, Language, User } from '@food-delivery/contract';
import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface AccountTables {
  users: Pick<User, 'email' | 'name' | 'phone' | 'role'> & {
    id: Generated<string>;
    passwordHash: string | null;
    emailVerifiedAt: Timestamp | null;
    createdAt: Timestamp;
  };
  addresses: AddressInput & { id: Generated<string>; userId: string; createdAt: Timestamp };
  sessions: {
    id: Generated<string>;
    userId: string;
    /** That of the newest refresh token to have been used. */
    generation: Generated<number>;
    createdAt: Timestamp;
    expiresAt: Timestamp;
  };
  resetLinks: { userId: string; tokenHash: string; expiresAt: Timestamp };
  emailCodes: { email: string; codeHash: string; expiresAt: Timestamp };
  deviceTokens: {
    token: string;
    userId: string;
    sessionId: string;
    platform: string;
    language: Language;
  };
}
