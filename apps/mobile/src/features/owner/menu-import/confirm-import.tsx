import { isFault } from '@food-delivery/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../../data/workplace';
import { describeError } from '../../../i18n/describe-error';
import { showToast } from '../../../platform/toast';
import { useGoBack } from '../../../shell/use-go-back';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { type Previewed, sendMenuFile } from './use-menu-file';

interface ConfirmImportProps {
  previewed: Previewed;
  isDisabled: boolean;
}

export function ConfirmImport({
  previewed: { file, choices, preview },
  isDisabled,
}: ConfirmImportProps) {
  const { t } = useTranslation();
  const { restaurantId } = useWorkplace();
  const goBack = useGoBack('Kitchen');
  const count = preview.added.length + preview.changed.length;
  const { mutate, isPending, error } = useMutation({
    // Only an owner who was shown wrong rows has agreed to leave any out.
    mutationFn: () =>
      sendMenuFile(restaurantId, file, {
        ...choices,
        skipWrongRows: preview.skipped.some(isFault),
      }),
    onSuccess({ added, changed }) {
      const counts = { added: added.length, changed: changed.length };
      showToast({ kind: 'done', title: t('menuImport.done', counts) });
    },
  });

  return (
    <>
      {error && <Banner tone="danger" message={describeError(error)} />}
      <Button
        size="large"
        label={count > 0 ? t('menuImport.confirm', { count }) : t('menuImport.nothingToImport')}
        isDisabled={isDisabled || count === 0}
        isLoading={isPending}
        onPress={() => mutate(undefined, { onSuccess: goBack })}
      />
    </>
  );
}
