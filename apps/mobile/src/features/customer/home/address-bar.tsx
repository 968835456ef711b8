import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../../ui/header';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { AddressSheet } from '../addresses/address-sheet';
import { useDeliveryAddress } from '../addresses/use-addresses';

/** Where the food goes, with `children` at the far end. */
export function AddressBar({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const address = useDeliveryAddress();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!address) return <Header title={t('common.appName')} />;

  return (
    <Row gap="none" style={styles.row}>
      <Pressable
        aria-label={t('common.labelWithValue', {
          label: t('addresses.deliverTo'),
          value: address.label,
        })}
        onPress={() => setIsChoosing(true)}
        style={styles.bar}
      >
        <Icon icon={MapPin} size="lg" tone="accent" />
        <Stack gap="none" fills>
          <Row gap="xs">
            <Text variant="heading" numberOfLines={1}>
              {address.label}
            </Text>
            <Icon icon={ChevronDown} />
          </Row>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {address.line}
          </Text>
        </Stack>
      </Pressable>
      {children}
      <AddressSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.sm },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
});
