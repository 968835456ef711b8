import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../../data/workplace';
import { QueryView } from '../../../shell/query-view';
import { useAwakeWhileFocused } from '../../../shell/use-awake-while-focused';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { useIsWide } from '../../../ui/use-breakpoint';
import { useBoard } from '../../common/order-actions/use-board';
import { BoardColumns } from './board-columns';
import { BoardNotices, type BoardSlots } from './board-notices';
import { ToolsButton } from './board-tools';
import { SampleOrderButton } from './sample-order-button';
import { useOfflineChime } from './use-offline-chime';

export function BoardScreen(slots: BoardSlots) {
  useAwakeWhileFocused();
  useOfflineChime();

  return (
    <Screen isFixed width="full" header={<BoardHeader />} banner={<BoardNotices {...slots} />}>
      <LiveBoard />
    </Screen>
  );
}

function BoardHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { restaurantName } = useWorkplace();

  return (
    <>
      {!isWide && (
        <Text role="status" variant="caption" tone="neutral" align="center" style={styles.strip}>
          {t('board.receiptsInShort')}
        </Text>
      )}
      <Header
        title={t('board.title')}
        subtitle={restaurantName}
        actions={isWide ? <SampleOrderButton /> : <ToolsButton />}
      />
    </>
  );
}

/** Apart from the screen, so that an order's news does not redraw the header and the tools. */
function LiveBoard() {
  return <QueryView query={useBoard()}>{(board) => <BoardColumns board={board} />}</QueryView>;
}

const useStyles = makeStyles(({ tones }) => ({
  strip: { padding: space.xs, backgroundColor: tones.neutral.soft },
}));
