import { type Claim, claimInput, type Order } from '@food-delivery/contract';
import { awaitsPayment, isClaimUnconfirmed } from '@food-delivery/domain';
import { useTranslation } from 'react-i18next';
import { ShortForm } from '../../../forms/short-form';
import { useContractForm } from '../../../forms/use-contract-form';
import { showToast } from '../../../platform/toast';
import { Banner } from '../../../ui/banner';
import { Sheet } from '../../../ui/sheet';
import { ReferenceField } from './reference-field';
import { useSendClaim } from './use-send-claim';

export type CorrectedClaim = Pick<Claim, 'id' | 'reference' | 'status'>;

interface ReferenceSheetProps {
  order: Order;
  claim: CorrectedClaim;
  onClose: () => void;
  onSent?: () => void;
}

/** Who looks at the number next, by what the server made of it. */
function outcomeOf(order: Order, claimId: string) {
  if (order.claim?.id === claimId) return 'staff';
  return order.hasLooseClaim ? 'owner' : 'nobody';
}

/** Corrects a transfer's reference, or has the same one looked at again. It asks for no money. */
export function ReferenceSheet({ order, claim, onClose, onSent = onClose }: ReferenceSheetProps) {
  const { t } = useTranslation();
  const form = useContractForm(claimInput, { reference: claim.reference });
  const sendClaim = useSendClaim(order.id);
  const isUnconfirmed = isClaimUnconfirmed(claim.status);
  const looker = awaitsPayment(order) ? 'staff' : 'owner';

  const submit = form.submitWith(async ({ reference }) => {
    const after = await sendClaim({ reference, corrects: claim.id });
    const outcome = isUnconfirmed ? outcomeOf(after, claim.id) : 'nobody';
    showToast({ kind: 'done', title: t(`transfer.sent.${outcome}`) });
    onSent();
  });

  return (
    <Sheet title={t('transfer.checkTitle')} isOpen onClose={onClose}>
      <ShortForm
        form={form}
        label={t(isUnconfirmed ? 'transfer.sendReference' : 'common.save')}
        onSubmit={submit}
      >
        <Banner
          title={t('transfer.notAgain')}
          message={t(`transfer.next.${isUnconfirmed ? looker : 'nobody'}`)}
        />
        <ReferenceField control={form.control} onSubmit={submit} />
      </ShortForm>
    </Sheet>
  );
}
