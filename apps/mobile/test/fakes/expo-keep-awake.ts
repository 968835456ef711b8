import { phone } from '../phone';

export const activateKeepAwakeAsync = (tag: string) =>
  Promise.resolve(void phone.wakeLocks.add(tag));
export const deactivateKeepAwake = (tag: string) =>
  Promise.resolve(void phone.wakeLocks.delete(tag));
