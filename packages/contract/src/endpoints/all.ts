import { accountEndpoints } from './accounts';
import { authEndpoints } from './auth';
import { checkoutEndpoints } from './checkout';
import { credentialEndpoints, deletionEndpoints } from './credentials';
import { deliveryEndpoints } from './delivery';
import { demoEndpoints } from './demo';
import { mapEndpoints } from './map';
import { mediaEndpoints } from './media';
import { menuEndpoints } from './menu';
import { menuImportEndpoints } from './menu-import';
import { notificationEndpoints } from './notifications';
import { orderEndpoints } from './orders';
import { paymentEndpoints } from './payments';
import { placeEndpoints } from './places';
import { promotionEndpoints } from './promotions';
import { reportEndpoints } from './reports';
import { restaurantEndpoints } from './restaurants';
import { staffEndpoints } from './staff';
import { systemEndpoints } from './system';

export const endpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...checkoutEndpoints,
  ...credentialEndpoints,
  ...deletionEndpoints,
  ...deliveryEndpoints,
  ...demoEndpoints,
  ...mapEndpoints,
  ...mediaEndpoints,
  ...menuEndpoints,
  ...menuImportEndpoints,
  ...notificationEndpoints,
  ...orderEndpoints,
  ...paymentEndpoints,
  ...placeEndpoints,
  ...promotionEndpoints,
  ...reportEndpoints,
  ...restaurantEndpoints,
  ...staffEndpoints,
  ...systemEndpoints,
};
