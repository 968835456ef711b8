import type { Tables } from '../../infra/db/database';

type Column = { [Table in keyof Tables]: `${Table}.${keyof Tables[Table] & string}` }[keyof Tables];

/**
 * Every column that can hold a photo's address, as text or anywhere inside JSON. A photo that none
 * of them mentions is deleted. The large tables come last, as they are read only when needed.
 */
export const PHOTO_REFERENCES: Column[] = [
  'restaurants.logoUrl',
  'restaurants.coverUrl',
  'restaurants.paymentAccounts',
  'menuItems.photoUrl',
  'orders.restaurantSnapshot',
];
