import { ACTIVE_STATUSES, type OrderStatus, plainDate } from '@food-delivery/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../data/server-time';
import { describeStatus } from '../../../i18n/language';
import { OfflineBanner } from '../../../shell/offline-banner';
import { useGoBack } from '../../../shell/use-go-back';
import { useSettled } from '../../../shell/use-settled';
import { Chip } from '../../../ui/chip';
import { ChipRow } from '../../../ui/chip-row';
import { DateRangeField } from '../../../ui/date-range-field';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import type { DateRange } from '../../../ui/range-calendar';
import { Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { FoundOrders } from './found-orders';

const STATUSES = [undefined, 'delivered', 'cancelled', 'rejected', ...ACTIVE_STATUSES] as const;

export function PastOrdersScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('Kitchen');
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<OrderStatus>();
  const [dates, setDates] = useState<DateRange>();
  const q = useSettled(typed.trim());
  const isFiltered = q !== '' || status !== undefined || dates !== undefined;
  const today = plainDate(DateTime.fromJSDate(serverNow()));

  const filters = (
    <>
      <SearchField
        label={t('pastOrders.search')}
        value={typed}
        maxLength={80}
        onChangeText={setTyped}
      />
      <ChipRow label={t('pastOrders.status')}>
        <Chip
          role="checkbox"
          icon={CalendarDays}
          label={t('pastOrders.byDate')}
          isSelected={dates !== undefined}
          onPress={() => setDates(dates ? undefined : { from: today, to: today })}
        />
        {STATUSES.map((value) => (
          <Chip
            key={value ?? ''}
            label={value ? describeStatus(value) : t('home.all')}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipRow>
      {dates && <DateRangeField label={t('reports.dates')} value={dates} onChange={setDates} />}
    </>
  );

  return (
    <Screen
      isFixed
      header={<Header title={t('pastOrders.title')} onBack={goBack} />}
      banner={
        <>
          <OfflineBanner />
          {filters}
        </>
      }
    >
      <FoundOrders
        filter={{ q, status, ...dates }}
        empty={
          <EmptyState
            icon={SearchX}
            title={t(isFiltered ? 'pastOrders.noMatch' : 'history.emptyTitle')}
            message={t(isFiltered ? 'pastOrders.noMatchMessage' : 'pastOrders.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
