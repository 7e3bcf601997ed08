import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { formatDay, getToday } from '@/utils/dates';
import { preventWrapping } from '@/utils/text';
import { formatDayHeading, parseDateParam, toAgendaRows, type AgendaRow } from './agenda';
import { AgendaFilterChips, CLEARED_FILTERS, type AgendaFilters } from './AgendaFilterChips';
import { BookingRow } from './BookingRow';
import { BOOKING_STATUSES } from './BookingStatusBadge';
import { useBookings, type BookingStatus } from './queries';
import { WeekStrip } from './WeekStrip';

type AgendaParams = Partial<Record<'date' | keyof AgendaFilters, string>>;

const DEFAULT_STATUSES: BookingStatus[] = ['option', 'confirmed', 'completed'];

function renderRow({ item: row }: { item: AgendaRow }): ReactElement {
  if (row.kind === 'booking') return <BookingRow booking={row.booking} />;
  return (
    <View style={styles.dayHeading}>
      <SectionLabel title={formatDayHeading(row.date, getToday())} />
      {row.isEmpty && <Text color="textSecondary">No bookings on this day.</Text>}
    </View>
  );
}

function changeFilters(change: AgendaFilters): void {
  router.setParams({ ...change });
}

function clearFilters(): void {
  changeFilters(Object.assign({}, ...Object.values(CLEARED_FILTERS)));
}

export function AgendaScreen(): ReactNode {
  const params = useLocalSearchParams<AgendaParams>();
  const { modelId, clientId } = params;
  const date = parseDateParam(params.date) ?? getToday();
  const status = BOOKING_STATUSES.find((value) => value === params.status);
  const hasFilter = Boolean(status || modelId || clientId);
  const queryFilters = { modelId, clientId, status: status ? [status] : DEFAULT_STATUSES };
  const query = useBookings({ ...queryFilters, from: date });
  const bookings = usePagedItems(query);
  const rows = useMemo(() => toAgendaRows(bookings, date), [bookings, date]);

  function openNewBooking(): void {
    router.push({ pathname: '/staff/bookings/new', params: { date, modelId, clientId } });
  }

  const emptyState = hasFilter ? (
    <EmptyState
      icon={SearchX}
      title="No bookings match"
      message={`Nothing from ${preventWrapping(formatDay(date))} onwards fits these filters.`}
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={CalendarDays}
      title="Nothing booked yet"
      message={`There are no bookings from ${preventWrapping(formatDay(date))} onwards. Add one, or convert an enquiry.`}
      action={{ label: 'Add a booking', onPress: openNewBooking }}
    />
  );

  return (
    <Screen
      header={
        <TabHeader
          overline="Agenda"
          title="Bookings"
          accessory={<IconButton icon={Plus} label="New booking" onPress={openNewBooking} />}
        />
      }
    >
      <QueryList
        query={query}
        rows={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        skeleton={<ListSkeleton hasThumbnails />}
        emptyState={emptyState}
        header={
          <View style={styles.header}>
            <PendingChangesNotice />
            <WeekStrip
              selectedDate={date}
              filters={queryFilters}
              onSelectDate={(selectedDate) => router.setParams({ date: selectedDate })}
            />
            <AgendaFilterChips filters={{ ...params, status }} onChange={changeFilters} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  dayHeading: { gap: spacing.md, paddingTop: spacing.gutter, paddingBottom: spacing.xs },
});
