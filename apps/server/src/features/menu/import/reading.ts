import type {
  DishState,
  MenuImport,
  MenuImportQuery,
  ProblemDocument,
  RowMessage,
} from '@food-delivery/contract';
import type { Centavos } from '@food-delivery/domain';

export interface ReadRequest extends Pick<MenuImportQuery, 'columns' | 'sheet'> {
  bytes: Buffer;
  currency: string;
}

export type Source = MenuImport['source'];
export type FileGroup = DishState['options'][number];

export interface Size {
  name: string;
  price: Centavos | undefined;
}

/** A dish as a file gives it. What is empty or undefined, the file does not mention. */
export interface FileDish {
  row: number;
  id: string;
  name: string;
  category: string;
  description: string;
  price: Centavos | undefined;
  available: boolean | undefined;
  sizeGroup: string;
  sizes: Size[];
  options: FileGroup[];
}

export interface Reading {
  layout: Pick<MenuImport, 'source' | 'sheets' | 'sheet' | 'columns' | 'missingColumns'>;
  dishes: FileDish[];
  /** For new dishes that have no category. */
  defaultCategory: string;
  skipped: RowMessage[];
  notes: RowMessage[];
}

export type ReaderReply = { reading: Reading } | { refusal: ProblemDocument } | { failure: Error };
