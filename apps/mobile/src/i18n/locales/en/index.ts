import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { map } from './map';
import { navigation } from './navigation';
import { orderRecord } from './order-record';
import { reports } from './reports';
import { tracking } from './tracking';

/** Each feature's file ends in `as const`, which lets the compiler see its placeholders. */
export const en = {
  auth,
  common,
  errors,
  map,
  navigation,
  orderRecord,
  reports,
  tracking,
};
