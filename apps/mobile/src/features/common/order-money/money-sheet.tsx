import type { Order, OrderMoney } from '@food-delivery/contract';
import { ArrivalSheet } from './arrival-sheet';
import { CollectSheet, ReturnCashSheet, WithholdSheet } from './decision-sheets';
import type { MoneyQuestion } from './answers';
import { RefundSheet } from './refund-sheet';

interface MoneySheetProps {
  question: MoneyQuestion;
  order: Order;
  money: OrderMoney | undefined;
  onClose: () => void;
}

/** Drawn by a screen and not by a card, which may be recycled while its question is open. */
export function MoneySheet({ question, money, ...props }: MoneySheetProps) {
  switch (question.kind) {
    case 'refund':
      return money && <RefundSheet {...props} money={money} />;
    case 'arrival': {
      const claim = money?.claims.find(({ id }) => id === question.claimId);
      return claim && <ArrivalSheet {...props} claim={claim} />;
    }
    case 'withhold':
      return <WithholdSheet {...props} />;
    case 'collect':
      return <CollectSheet {...props} />;
    case 'returnCash':
      return <ReturnCashSheet {...props} />;
  }
}
