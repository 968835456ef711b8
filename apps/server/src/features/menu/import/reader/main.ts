import { isProblem } from '@food-delivery/contract';
import type { ReaderReply, ReadRequest } from '../reading';
import { readMenuFile } from './read-menu-file';

async function answer(request: ReadRequest): Promise<ReaderReply> {
  try {
    return { reading: await readMenuFile(request) };
  } catch (error) {
    if (isProblem(error)) return { refusal: error.document };
    return { failure: new Error('The menu reader failed', { cause: error }) };
  }
}

process.on('message', (request: ReadRequest) => {
  void answer(request).then((reply) => process.send?.(reply));
});
