import { accountEndpoints } from './accounts';
import { authEndpoints } from './auth';
import { blockEndpoints } from './blocks';
import { cashEndpoints } from './cash';
import { checkoutEndpoints } from './checkout';
import { closingEndpoints } from './closing';
import { credentialEndpoints, deletionEndpoints } from './credentials';
import { deliveryEndpoints } from './delivery';
import { demoEndpoints } from './demo';
import { discoveryEndpoints } from './discovery';
import { kitchenEndpoints } from './kitchen';
import { ledgerEndpoints, orderMoneyEndpoints } from './ledger';
import { mapEndpoints } from './map';
import { mediaEndpoints } from './media';
import { menuEndpoints } from './menu';
import { menuImportEndpoints } from './menu-import';
import { myDataEndpoints } from './my-data';
import { notificationEndpoints } from './notifications';
import { commandEndpoints } from './order-commands';
import { orderSearchEndpoints } from './order-search';
import { orderEndpoints } from './orders';
import { paymentAccountEndpoints } from './payment-accounts';
import { paymentEndpoints } from './payments';
import { placeEndpoints } from './places';
import { promotionEndpoints } from './promotions';
import { reportEndpoints } from './reports';
import { restaurantEndpoints } from './restaurants';
import { staffEndpoints } from './staff';
import { systemEndpoints } from './system';
import { transferEndpoints } from './transfers';

export const endpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...blockEndpoints,
  ...cashEndpoints,
  ...checkoutEndpoints,
  ...closingEndpoints,
  ...commandEndpoints,
  ...credentialEndpoints,
  ...deletionEndpoints,
  ...deliveryEndpoints,
  ...demoEndpoints,
  ...discoveryEndpoints,
  ...kitchenEndpoints,
  ...ledgerEndpoints,
  ...mapEndpoints,
  ...mediaEndpoints,
  ...menuEndpoints,
  ...menuImportEndpoints,
  ...myDataEndpoints,
  ...notificationEndpoints,
  ...orderEndpoints,
  ...orderMoneyEndpoints,
  ...orderSearchEndpoints,
  ...paymentAccountEndpoints,
  ...paymentEndpoints,
  ...placeEndpoints,
  ...promotionEndpoints,
  ...reportEndpoints,
  ...restaurantEndpoints,
  ...staffEndpoints,
  ...systemEndpoints,
  ...transferEndpoints,
};
