import { MAX_MENU_FILE_BYTES, type MenuImportQuery } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../../data/api';
import { describeError } from '../../../i18n/describe-error';
import { type PickedFile, pickSpreadsheet } from '../../../platform/files';

export type ReadingChoices = Pick<MenuImportQuery, 'columns' | 'sheet'>;

export function sendMenuFile(restaurantId: string, file: PickedFile, query: MenuImportQuery) {
  const body = new FormData();
  body.append('file', file.content);
  return api.importMenu({ params: { restaurantId }, query, body });
}

async function loadPreview(restaurantId: string, file: PickedFile, choices: ReadingChoices) {
  const preview = await sendMenuFile(restaurantId, file, { ...choices, dryRun: true });
  return { file, choices, preview, loadedAt: Date.now() };
}

export type Previewed = Awaited<ReturnType<typeof loadPreview>>;

/** The chosen file with its preview. A file that fails leaves the last good one in place. */
export function useMenuFile(restaurantId: string) {
  const { t } = useTranslation();
  const [previewed, setPreviewed] = useState<Previewed>();
  const reading = useMutation({
    mutationFn: ({ file, choices }: Pick<Previewed, 'file' | 'choices'>) =>
      loadPreview(restaurantId, file, choices),
    onSuccess: setPreviewed,
  });
  const picking = useMutation({
    mutationFn: () => pickSpreadsheet(MAX_MENU_FILE_BYTES),
    onMutate: () => reading.reset(),
    onSuccess(file) {
      if (typeof file !== 'string') reading.mutate({ file, choices: {} });
    },
  });
  const error = picking.error ?? reading.error;
  const refusal = picking.data === 'too-large' ? t('menuImport.tooLarge') : undefined;

  return {
    previewed,
    isReading: reading.isPending,
    failure: error ? describeError(error) : refusal,
    choose: () => picking.mutate(),
    readAgain(choices: ReadingChoices) {
      picking.reset();
      if (previewed) reading.mutate({ file: previewed.file, choices });
    },
    forget: () => {
      picking.reset();
      reading.reset();
      setPreviewed(undefined);
    },
  };
}

export type MenuFile = ReturnType<typeof useMenuFile>;
