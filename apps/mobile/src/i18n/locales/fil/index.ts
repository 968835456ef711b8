import type { en } from '../en';
import { addresses } from './addresses';
import { auth } from './auth';
import { blocks } from './blocks';
import { board } from './board';
import { cart } from './cart';
import { cash } from './cash';
import { checklist } from './checklist';
import { checkout } from './checkout';
import { closing } from './closing';
import { common } from './common';
import { deals } from './deals';
import { errors } from './errors';
import { history } from './history';
import { home } from './home';
import { idDiscount } from './id-discount';
import { join } from './join';
import { map } from './map';
import { menuImport } from './menu-import';
import { menu } from './menu';
import { money } from './money';
import { more } from './more';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { orderDetail } from './order-detail';
import { orderRecord } from './order-record';
import { pastOrders } from './past-orders';
import { paymentAccounts } from './payment-accounts';
import { photos } from './photos';
import { pickup } from './pickup';
import { privacy } from './privacy';
import { profile } from './profile';
import { promotions } from './promotions';
import { ratings } from './ratings';
import { receipts } from './receipts';
import { reports } from './reports';
import { restaurant } from './restaurant';
import { rider } from './rider';
import { rush } from './rush';
import { settle } from './settle';
import { setup } from './setup';
import { share } from './share';
import { staff } from './staff';
import { ticket } from './ticket';
import { tracking } from './tracking';
import { transfer } from './transfer';
import { update } from './update';
import type { Translation } from './translation';

export const fil: Translation<typeof en> = {
  addresses,
  auth,
  blocks,
  board,
  cart,
  cash,
  checklist,
  checkout,
  closing,
  common,
  deals,
  errors,
  history,
  home,
  idDiscount,
  join,
  map,
  menuImport,
  menu,
  money,
  more,
  navigation,
  notifications,
  orderDetail,
  orderRecord,
  pastOrders,
  paymentAccounts,
  photos,
  pickup,
  privacy,
  profile,
  promotions,
  ratings,
  receipts,
  reports,
  restaurant,
  rider,
  rush,
  settle,
  setup,
  share,
  staff,
  ticket,
  tracking,
  transfer,
  update,
};
