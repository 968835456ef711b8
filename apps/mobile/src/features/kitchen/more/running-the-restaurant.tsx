import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../../data/workplace';
import { ListCard } from '../../../ui/list-card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';

const GROUPS = [
  {
    title: 'more.customers',
    links: [
      { screen: 'Share', icon: Link, title: 'share.title', isForStaff: true },
      { screen: 'Promotions', icon: TicketPercent, title: 'promotions.title', isForStaff: false },
      { screen: 'Ratings', icon: Star, title: 'ratings.title', isForStaff: true },
      { screen: 'Blocked', icon: UserX, title: 'blocks.listTitle', isForStaff: false },
    ],
  },
  {
    title: 'more.restaurant',
    links: [
      {
        screen: 'RestaurantSettings',
        icon: Settings,
        title: 'setup.settingsTitle',
        isForStaff: false,
      },
      {
        screen: 'PaymentAccounts',
        icon: QrCode,
        title: 'paymentAccounts.title',
        isForStaff: false,
      },
      { screen: 'Staff', icon: Users, title: 'staff.title', isForStaff: false },
    ],
  },
] as const;

/** What is changed now and then, and not every day. */
export function RunningTheRestaurant() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useWorkplace();

  return GROUPS.map((group) => {
    const links = group.links.filter(({ isForStaff }) => isOwner || isForStaff);
    if (links.length === 0) return null;
    return (
      <Section key={group.title} title={t(group.title)}>
        <ListCard>
          {links.map(({ screen, icon, title }) => (
            <ListRow
              key={screen}
              icon={icon}
              title={t(title)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </ListCard>
      </Section>
    );
  });
}
