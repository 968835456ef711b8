import type { Handover, Membership } from '@food-delivery/contract';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../i18n/format-time';
import { useMoney } from '../../../shell/use-money';
import { AmountRow } from '../../../ui/amount-row';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EvenRow } from '../../../ui/even-row';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import type { HandoverQuestion } from './shortfall-sheets';
import type { RestaurantShortfalls } from './use-cash';

type Ask = (question: HandoverQuestion) => void;

/** What was missing at a hand-over, for the owner to settle and for its rider to see. */
export function Shortfalls({ places, onAsk }: { places: RestaurantShortfalls[]; onAsk: Ask }) {
  const { t } = useTranslation();
  if (places.length === 0) return null;

  return (
    <Section title={t('cash.shortfalls')}>
      {places.flatMap(({ place, handovers }) =>
        handovers.map((handover) => (
          <ShortfallCard key={handover.id} place={place} handover={handover} onAsk={onAsk} />
        )),
      )}
    </Section>
  );
}

function ShortfallCard({
  place: { isOwner, restaurantName },
  handover,
  onAsk,
}: {
  place: Membership;
  handover: Handover;
  onAsk: Ask;
}) {
  const { t } = useTranslation();
  const money = useMoney();
  const { holderName, at, note, received, shortfall, repaid, forgiven, owed } = handover;
  const name = isOwner ? (holderName ?? t('cash.formerRider')) : restaurantName;
  const ask = (kind: HandoverQuestion['kind']) => () => onAsk({ kind, handover });

  return (
    <Card gap="sm" aria-label={t('cash.shortfallOf', { name })}>
      <Stack gap="none" accessible>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted">
          {[formatDateTime(at), note].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <AmountRow label={t('cash.expected')} amount={money(received + shortfall)} />
      <AmountRow label={t('reports.cash.handedOver')} amount={money(received)} />
      {repaid > 0 && <AmountRow label={t('cash.repaid')} amount={money(repaid)} />}
      {forgiven > 0 && <AmountRow label={t('cash.forgiven')} amount={money(forgiven)} />}
      {owed > 0 ? (
        <AmountRow variant="total" label={t('cash.stillOwed')} amount={money(owed)} />
      ) : (
        <Badge tone="success" label={t('cash.settled')} />
      )}
      {isOwner && (
        <>
          <EvenRow>
            <Button variant="secondary" label={t('cash.repay.action')} onPress={ask('repaid')} />
            <Button
              variant="secondary"
              label={t('cash.forgive.action')}
              onPress={ask('forgiven')}
            />
          </EvenRow>
          <Button variant="quiet" label={t('cash.recount.action')} onPress={ask('recount')} />
        </>
      )}
    </Card>
  );
}
