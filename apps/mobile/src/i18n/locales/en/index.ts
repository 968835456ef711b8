import { addresses } from './addresses';
import { auth } from './auth';
import { board } from './board';
import { cart } from './cart';
import { checkout } from './checkout';
import { common } from './common';
import { deals } from './deals';
import { errors } from './errors';
import { history } from './history';
import { home } from './home';
import { join } from './join';
import { map } from './map';
import { menu } from './menu';
import { menuImport } from './menu-import';
import { more } from './more';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { orderDetail } from './order-detail';
import { orderRecord } from './order-record';
import { photos } from './photos';
import { profile } from './profile';
import { promotions } from './promotions';
import { reports } from './reports';
import { restaurant } from './restaurant';
import { rider } from './rider';
import { setup } from './setup';
import { staff } from './staff';
import { tracking } from './tracking';

/** Each feature's file ends in `as const`, which lets the compiler see its placeholders. */
export const en = {
  addresses,
  auth,
  board,
  cart,
  checkout,
  common,
  deals,
  errors,
  history,
  home,
  join,
  map,
  menu,
  menuImport,
  more,
  navigation,
  notifications,
  orderDetail,
  orderRecord,
  photos,
  profile,
  promotions,
  reports,
  restaurant,
  rider,
  setup,
  staff,
  tracking,
};
