export const navigation = {
  Home: 'Home',
  Orders: 'Orders',
  Deals: 'Deals',
  Profile: 'Profile',
  Board: 'Orders',
  Deliveries: 'Deliveries',
  Menu: 'Menu',
  Reports: 'Reports',
  More: 'More',
} as const;
