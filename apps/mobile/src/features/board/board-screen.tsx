import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { storeOrder } from '../../data/order-cache';
import { useServerInfo } from '../../data/server-info';
import { useWorkplace } from '../../data/workplace';
import { QueryView } from '../../shell/query-view';
import { toastError } from '../../shell/toast-error';
import { useAwakeWhileFocused } from '../../shell/use-awake-while-focused';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { BoardColumns } from './board-columns';
import { BoardNotices } from './board-notices';
import { useBoard } from './public/use-board';
import { useOfflineChime } from './use-offline-chime';

export function BoardScreen() {
  const { t } = useTranslation();
  const { restaurantId, restaurantName } = useWorkplace();
  useAwakeWhileFocused();
  useOfflineChime();
  const isDemo = useServerInfo()?.isDemo;
  const actions = isDemo && <SampleOrderButton restaurantId={restaurantId} />;

  return (
    <Screen
      isFixed
      width="full"
      header={<Header title={t('board.title')} subtitle={restaurantName} actions={actions} />}
      banner={<BoardNotices />}
    >
      <LiveBoard />
    </Screen>
  );
}

/** Apart from the screen, so that an order's news does not redraw the header and the tools. */
function LiveBoard() {
  return <QueryView query={useBoard()}>{(board) => <BoardColumns board={board} />}</QueryView>;
}

function SampleOrderButton({ restaurantId }: { restaurantId: string }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.sendSampleOrder({ params: { restaurantId } }),
    onSuccess: (order) => storeOrder(order),
    onError: toastError,
  });
  return (
    <Button
      variant="secondary"
      label={t('board.sample')}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
