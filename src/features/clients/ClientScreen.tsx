import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ContactButtons } from '@/components/ui/ContactButtons';
import { DetailRow } from '@/components/ui/DetailRow';
import { StackHeader, TitleBlock } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { getAvailableData } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useRefetchOnFocus } from '@/components/ui/use-query-refresh';
import { spacing } from '@/constants/theme';
import { BookingRow } from '@/features/bookings/BookingRow';
import { useBookings } from '@/features/bookings/queries';
import { PendingMark } from '@/features/offline/PendingMark';
import { formatPhone } from '@/utils/field-schemas';
import { useClient, type Client } from './queries';

function ClientDetails({ client }: { client: Client }): ReactNode {
  return (
    <View style={styles.details}>
      <TitleBlock overline="Client" title={client.company} subtitle={client.contactName} />
      <PendingMark recordId={client.id} />
      <ContactButtons phone={client.phone} email={client.email} />
      <Card style={styles.card}>
        <DetailRow icon={Phone} label="Phone" value={formatPhone(client.phone)} />
        <DetailRow icon={Mail} label="Email" value={client.email} />
        <DetailRow icon={ReceiptText} label="GST number" value={client.gstin} />
        <DetailRow icon={StickyNote} label="Notes" value={client.notes} />
      </Card>
      <View style={styles.history}>
        <SectionLabel title="Booking history" />
      </View>
    </View>
  );
}

function BookingHistory({ clientId, header }: { clientId: string; header: ReactNode }): ReactNode {
  const query = useBookings({ clientId, order: 'newest' });
  const bookings = usePagedItems(query);
  return (
    <QueryList
      query={query}
      rows={bookings}
      keyExtractor={(booking) => booking.id}
      header={header}
      skeleton={<ListSkeleton hasThumbnails rowCount={3} />}
      emptyState={
        <Notice
          icon={CalendarDays}
          message="No bookings with this client yet."
          style={styles.history}
        />
      }
      renderItem={({ item: booking }) => (
        <BookingRow booking={booking} showsDate detail={booking.title} />
      )}
    />
  );
}

export function ClientScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useClient(id);
  const client = getAvailableData(query);
  useRefetchOnFocus(query);

  if (!client) {
    return <QueryFallbackScreen query={query} />;
  }
  return (
    <Screen
      header={
        <StackHeader
          accessory={
            <IconButton
              icon={Pencil}
              label="Edit client"
              onPress={() => router.push(`/staff/clients/${id}/edit`)}
            />
          }
        />
      }
      footer={
        <Button
          label="New booking"
          icon={CalendarPlus}
          onPress={() => router.push(`/staff/bookings/new?clientId=${id}`)}
        />
      }
    >
      <BookingHistory clientId={id} header={<ClientDetails client={client} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg, paddingTop: spacing.xs },
  card: { gap: spacing.sm },
  history: { marginTop: spacing.md },
});
