import type { Restaurant } from '@food-delivery/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { makeStyles } from '../../../ui/theme';
import { radius, space, stroke } from '../../../ui/tokens';
import { setPromo, usePromoCode } from '../../common/cart/cart';
import { useDealWording } from '../../common/restaurant/use-deal-wording';

interface DealTicketProps {
  restaurantId: string;
  deal: Restaurant['deals'][number];
}

export function DealTicket({ restaurantId, deal }: DealTicketProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { headline, terms } = useDealWording()(deal);
  const isUsed = usePromoCode(restaurantId) === deal.code;

  return (
    <Pressable
      commits={deal.code}
      onPress={() => setPromo(restaurantId, deal)}
      style={styles.ticket}
    >
      <Icon icon={isUsed ? CircleCheck : TicketPercent} tone="success" />
      <Stack gap="none" style={styles.words}>
        <Text variant="label" tone="success">
          {t(isUsed ? 'deals.ticketUsed' : 'deals.ticket', { headline })}
        </Text>
        <Text variant="caption" tone="muted">
          {terms}
        </Text>
      </Stack>
    </Pressable>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  ticket: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: tones.success.soft,
    outlineOffset: -stroke.thick,
  },
  words: { flexShrink: 1 },
}));
