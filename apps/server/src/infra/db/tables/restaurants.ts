import type {
  MenuItem,
  PaymentAccount,
  PromotionInput,
  RestaurantInput,
} from '@food-delivery/contract';
import type { Choice, SpecialHours } from '@food-delivery/domain';
import type { ColumnType, Generated } from 'kysely';
import type { JsonList, Timestamp } from './columns';

export type StoredGroup = Omit<MenuItem['optionGroups'][number], 'choices'> & {
  choices: Omit<Choice, 'available'>[];
};

export type StoredItem = Omit<MenuItem, 'soldOutUntil' | 'optionGroups'> & {
  optionGroups: StoredGroup[];
  /** By the id of the dish or a choice: when it comes back, or null if someone must switch it back. */
  soldOut: Partial<Record<string, string | null>>;
};

export interface RestaurantTables {
  photos: { name: string; content: Buffer; createdAt: Timestamp };
  restaurants: Omit<RestaurantInput, 'posNoticeAccepted' | 'timezone' | 'specialHours'> & {
    specialHours: JsonList<SpecialHours>;
    id: Generated<string>;
    ownerId: string | null;
    timezone: string;
    isPaused: Generated<boolean>;
    pausedUntil: Timestamp | null;
    autoPausedAt: Timestamp | null;
    /** The last order that timed out, until a pause or a resume starts the count again. */
    missedOrderId: string | null;
    busyMinutes: Generated<number>;
    busyUntil: Timestamp | null;
    paymentAccounts: ColumnType<PaymentAccount[], never, string>;
    /** When the operator let it take transfers. */
    approvedAt: Timestamp | null;
    suspendedAt: Timestamp | null;
    slug: string;
    starTotal: Generated<number>;
    ratingCount: Generated<number>;
    /** A new random id with every change to the menu, by which a copy in memory is known to be current. */
    menuVersion: Generated<string>;
    isListed: Generated<boolean>;
    posNoticeAcceptedAt: Timestamp;
  };
  favourites: { userId: string; restaurantId: string };
  staffMembers: {
    id: Generated<string>;
    restaurantId: string;
    userId: string | null;
    invitedEmail: string;
    isOwner: Generated<boolean>;
    isKitchen: boolean;
    isRider: boolean;
    isKitchenUnconfirmed: Generated<boolean>;
    inviteHash: string | null;
    inviteExpiresAt: Timestamp | null;
    createdAt: Timestamp;
  };
  menuCategories: { id: Generated<string>; restaurantId: string; name: string; sortOrder: number };
  /** `categoryId` is null only on a deleted dish whose category has gone too; none is ever read. */
  menuItems: Omit<StoredItem, 'id' | 'priceNeeded' | 'optionGroups' | 'soldOut'> & {
    id: Generated<string>;
    priceNeeded: Generated<boolean>;
    optionGroups: JsonList<StoredGroup>;
    soldOut: Generated<StoredItem['soldOut']>;
    sortOrder: number;
    deletedAt: Timestamp | null;
  };
  promotions: Omit<PromotionInput, 'startsAt' | 'endsAt'> & {
    id: Generated<string>;
    restaurantId: string;
    startsAt: Timestamp;
    endsAt: Timestamp;
    usedCount: Generated<number>;
    isPaused: Generated<boolean>;
    createdAt: Timestamp;
  };
}
