import { phone } from '../phone';

export function setStringAsync(text: string) {
  phone.clipboard = text;
  return Promise.resolve(true);
}
