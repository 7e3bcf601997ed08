import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactButtons } from '@/components/ui/ContactButtons';
import { DetailRow } from '@/components/ui/DetailRow';
import { TitleBlock } from '@/components/ui/Header';
import { Section, SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { BookingRow } from '@/features/bookings/BookingRow';
import { formatShoot } from '@/features/enquiry/wording';
import { PendingMark } from '@/features/offline/PendingMark';
import { formatTimeAgo } from '@/utils/dates';
import { formatPhone } from '@/utils/field-schemas';
import { joinDetails } from '@/utils/text';
import { ModelAvailabilityRow } from './ModelAvailabilityRow';
import type { EnquiryDetail } from './queries';

export function EnquiryDetails({ enquiry }: { enquiry: EnquiryDetail }): ReactNode {
  const { id, refCode, name, company, email, phone, models, bookings, otherBookings } = enquiry;
  // A booked model is listed under Bookings; the others still show who is free.
  const unbookedModels = models.filter(
    (model) => !bookings.some(({ modelId }) => modelId === model.id),
  );

  return (
    <>
      <TitleBlock
        overline={joinDetails(refCode, formatTimeAgo(enquiry.createdAt))}
        title={company ?? name}
        subtitle={formatShoot(enquiry)}
      />
      <PendingMark recordId={id} />
      <ContactButtons phone={phone} email={email} subject={`Your Chhavi enquiry ${refCode}`} />
      <Section title="Message">
        <Text selectable>{enquiry.message}</Text>
        <DetailRow icon={Wallet} label="Budget" value={enquiry.budgetNote} />
        <DetailRow
          icon={User}
          label="From"
          value={name}
          caption={`${email}\n${formatPhone(phone)}`}
        />
      </Section>
      {bookings.length > 0 && (
        <View style={styles.list}>
          <SectionLabel title={`Bookings · ${bookings.length}`} />
          {bookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} showsDate detail={booking.title} />
          ))}
        </View>
      )}
      {unbookedModels.length > 0 && (
        <View style={styles.list}>
          <SectionLabel
            title={`${bookings.length > 0 ? 'Also asked for' : 'Models'} · ${unbookedModels.length}`}
          />
          {unbookedModels.map((model) => (
            <ModelAvailabilityRow
              key={model.id}
              model={model}
              bookings={otherBookings.filter(({ modelId }) => modelId === model.id)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { marginTop: spacing.md } });
