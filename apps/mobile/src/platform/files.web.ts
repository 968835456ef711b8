import { chooseInBrowser } from './browser-file-chooser';
import type * as Native from './files';

export const pickSpreadsheet: typeof Native.pickSpreadsheet = async (maxBytes) => {
  const file = await chooseInBrowser('.csv,.tsv,.txt,.xlsx,text/*,application/vnd.ms-excel');
  if (!file) return 'cancelled';
  if (file.size > maxBytes) return 'too-large';
  // A copy, since a browser refuses to send a file that was saved again after it was chosen.
  return { name: file.name, content: new Blob([await file.arrayBuffer()]) };
};
