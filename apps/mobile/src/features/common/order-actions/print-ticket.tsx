import type { Order } from '@food-delivery/contract';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { storedWord } from '../../../data/stored';
import { NeedsFullBrowser } from '../../../platform/full-browser';
import { printHtml } from '../../../platform/print';
import { showToast } from '../../../platform/toast';
import { toastError } from '../../../shell/toast-error';
import { useMoney } from '../../../shell/use-money';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/row';
import { type Paper, ticketHtml } from './ticket-html';

const storedPaper = storedWord('ticket-paper', ['58', '80']);
const PAPERS: Paper[] = [58, 80];

/** The paper belongs to this device's printer, whoever is signed in. */
export function PrintTicket({ order }: { order: Order }) {
  const { t } = useTranslation();
  const money = useMoney();
  const [paper, setPaper] = useState<Paper>(() => (storedPaper.read() === '80' ? 80 : 58));

  function choose(next: Paper) {
    storedPaper.write(`${next}`);
    setPaper(next);
  }

  const print = () =>
    void printHtml(ticketHtml(order, paper, { t, money }), paper).catch((error: unknown) =>
      error instanceof NeedsFullBrowser
        ? toastError(error)
        : showToast({ kind: 'error', title: t('ticket.failed') }),
    );

  return (
    <Row wraps justify="space-between">
      <Button variant="secondary" icon={Printer} label={t('ticket.print')} onPress={print} />
      <Row role="radiogroup" aria-label={t('ticket.paper')}>
        {PAPERS.map((width) => (
          <Chip
            key={width}
            label={t('ticket.width', { count: width })}
            isSelected={width === paper}
            onPress={() => choose(width)}
          />
        ))}
      </Row>
    </Row>
  );
}
