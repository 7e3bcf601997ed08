import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/ui/DetailRow';
import { Section } from '@/components/ui/SectionLabel';
import { formatPhone } from '@/utils/field-schemas';
import { joinDetails, joinNames } from '@/utils/text';
import { toEnquiryInput, type ValidEnquiry } from './enquiry-form-schema';
import { formatShoot } from './wording';

/** Everything that the visitor entered. */
export function EnquirySummary({ values }: { values: ValidEnquiry }): ReactNode {
  const { models, message, budgetNote, name, company, email, phone } = values;
  return (
    <Section title="Your enquiry">
      <DetailRow
        icon={Users}
        label={models.length === 1 ? 'Model' : 'Models'}
        value={joinNames(models.map((model) => model.displayName))}
      />
      <DetailRow
        icon={CalendarDays}
        label="The shoot"
        value={formatShoot(toEnquiryInput(values))}
      />
      <DetailRow icon={MessageSquareText} label="Message" value={message} />
      <DetailRow icon={Wallet} label="Budget" value={budgetNote} />
      <DetailRow
        icon={User}
        label="From"
        value={joinDetails(name, company)}
        caption={`${email}\n${formatPhone(phone)}`}
      />
    </Section>
  );
}
