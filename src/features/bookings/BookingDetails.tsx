import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { TitleBlock } from '@/components/ui/Header';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { BookingFacts } from '@/features/calendar/BookingFacts';
import { BookingTimesCard } from '@/features/calendar/BookingTimesCard';
import { CheckInSummaryCard } from '@/features/check-in/CheckInSummaryCard';
import { formatDivisionAndCity } from '@/features/models/divisions';
import { ModelRow } from '@/features/models/ModelRow';
import { PendingMark } from '@/features/offline/PendingMark';
import { formatLongDay } from '@/utils/dates';
import { formatTimeSpan, toOverlapSearch } from './booking-times';
import { useOverlaps, type Booking } from './queries';
import { formatRate } from './rate';

function OverlapNotices({ booking }: { booking: Booking }): ReactNode {
  const overlaps = useOverlaps(toOverlapSearch(booking)).data?.items;
  if (!overlaps) {
    return <Notice tone="accent" icon={TriangleAlert} message="Overlaps a confirmed booking." />;
  }
  return overlaps.map((other) => (
    <Notice
      key={other.id}
      tone="accent"
      icon={TriangleAlert}
      message={`Overlaps ${other.title} for ${other.client.company}, ${formatTimeSpan(other)}.`}
      action={{ label: 'View', onPress: () => router.push(`/staff/bookings/${other.id}`) }}
    />
  ));
}

export function BookingDetails({ booking }: { booking: Booking }): ReactNode {
  const { model, client, rate, enquiryId } = booking;
  const isAccountDeleted = model.division === null;
  return (
    <>
      <TitleBlock
        overline={formatLongDay(booking.callDate)}
        title={booking.title}
        subtitle={client.company}
      />
      <PendingMark recordId={booking.id} />
      {booking.hasOverlap && <OverlapNotices booking={booking} />}
      <BookingTimesCard booking={booking} />
      {booking.checkIn && <CheckInSummaryCard checkIn={booking.checkIn} />}
      {booking.checkIn?.reviewStatus === 'pending' && (
        <Button
          label="Review check-in"
          variant="secondary"
          isCompact
          onPress={() => router.push('/staff/check-ins')}
        />
      )}
      <ModelRow
        model={model}
        titleLineCount={3}
        subtitle={isAccountDeleted ? 'Account deleted' : formatDivisionAndCity(model)}
        accessory={<ChevronRight size={18} color={colors.textMuted} />}
        onPress={() => router.push(`/staff/models/${model.id}`)}
      />
      <BookingFacts booking={booking} />
      <Section title="Agency only">
        <MenuGroup>
          <MenuRow
            icon={IndianRupee}
            title="Rate"
            accessory={
              typeof rate === 'number' ? (
                <Text variant="amount">{formatRate(rate)}</Text>
              ) : (
                <Text color="textMuted">Not set</Text>
              )
            }
          />
          <MenuRow
            icon={Briefcase}
            title={client.company}
            subtitle="Contact and booking history"
            onPress={() => router.push(`/staff/clients/${client.id}`)}
          />
          {enquiryId && (
            <MenuRow
              icon={Inbox}
              title="Original enquiry"
              onPress={() => router.push(`/staff/enquiries/${enquiryId}`)}
            />
          )}
        </MenuGroup>
      </Section>
    </>
  );
}
