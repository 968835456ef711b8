import type { ticket as english } from '../en/ticket';
import type { Translation } from './translation';

export const ticket: Translation<typeof english> = {
  print: 'I-print ang ticket',
  paper: 'Lapad ng papel',
  width: '{{count}} mm',
  failed: 'Hindi mabuksan ang pag-print',
  readyBy: 'Handa dapat nang {{time}}',
  change: 'Dadalhing sukli',
  notice: 'Hindi ito official receipt o invoice.',
};
