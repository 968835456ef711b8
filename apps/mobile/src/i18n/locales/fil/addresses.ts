import type { addresses as english } from '../en/addresses';
import type { Translation } from './translation';

export const addresses: Translation<typeof english> = {
  title: 'Mga naka-save na address',
  add: 'Magdagdag ng delivery address',
  addAnother: 'Magdagdag ng address',
  addMessage: 'Ipapakita namin ang mga kainang naghahatid sa iyo.',
  deliverTo: 'Ihatid sa',
  newTitle: 'Bagong address',
  editTitle: 'I-edit ang address',
  label: 'Label',
  labelHint: 'Gaya ng Bahay o Trabaho',
  defaultLabel: 'Bahay',
  line: 'Address',
  lineHint: 'Numero ng bahay o unit, kalye at barangay',
  notes: 'Bilin sa rider',
  notesHint: 'Landmark, kulay ng gate, kung saan kakatok',
  doorNeeded:
    'Paano makikita ng rider ang bahay mo? Lagyan ng numero ng bahay ang address, o ng palatandaan dito. I-save ulit kung wala.',
  save: 'I-save ang address',
  delete: 'Burahin ang address',
  deleteTitle: 'Burahin ang {{label}}?',
};
