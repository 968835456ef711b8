import type { MenuItem, PromotionInput, RestaurantInput } from '@food-delivery/contract';
import type { Generated } from 'kysely';
import type { JsonList, Timestamp } from './columns';

export interface RestaurantTables {
  photos: { name: string; content: Buffer; createdAt: Timestamp };
  restaurants: Omit<RestaurantInput, 'posNoticeAccepted' | 'timezone'> & {
    id: Generated<string>;
    ownerId: string | null;
    timezone: string;
    isPaused: Generated<boolean>;
    isListed: Generated<boolean>;
    posNoticeAcceptedAt: Timestamp;
  };
  staffMembers: {
    id: Generated<string>;
    restaurantId: string;
    userId: string | null;
    invitedEmail: string;
    isOwner: Generated<boolean>;
    isRider: boolean;
    inviteHash: string | null;
    inviteExpiresAt: Timestamp | null;
    createdAt: Timestamp;
  };
  menuCategories: { id: Generated<string>; restaurantId: string; name: string; sortOrder: number };
  /** `categoryId` is null only on a deleted dish whose category has gone too; none is ever read. */
  menuItems: Omit<MenuItem, 'id' | 'optionGroups'> & {
    id: Generated<string>;
    optionGroups: JsonList<MenuItem['optionGroups'][number]>;
    sortOrder: number;
    deletedAt: Timestamp | null;
  };
  promotions: Omit<PromotionInput, 'startsAt' | 'endsAt'> & {
    id: Generated<string>;
    restaurantId: string;
    startsAt: Timestamp;
    endsAt: Timestamp;
    usedCount: Generated<number>;
    createdAt: Timestamp;
  };
}
