import { phone } from '../phone';

export const printAsync = (page: { html: string; width: number }) =>
  Promise.resolve(void phone.printed.push(page));
