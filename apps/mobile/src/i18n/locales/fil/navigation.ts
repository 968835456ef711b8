import type { navigation as english } from '../en/navigation';
import type { Translation } from './translation';

export const navigation: Translation<typeof english> = {
  Home: 'Home',
  Orders: 'Mga order',
  Deals: 'Mga promo',
  Profile: 'Profile',
  Board: 'Mga order',
  Deliveries: 'Delivery',
  Menu: 'Menu',
  Reports: 'Mga report',
  More: 'Iba pa',
};
