import { phone } from '../phone';

export const createMMKV = () => ({
  getString: (key: string) => phone.storage.get(key),
  set: (key: string, value: string) => void phone.storage.set(key, value),
  remove: (key: string) => phone.storage.delete(key),
  getAllKeys: () => [...phone.storage.keys()],
});
