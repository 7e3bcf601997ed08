import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EqualColumns } from './Row';
import { useOpenLink } from './use-open-link';

interface ContactButtonsProps {
  /** E.164. */
  phone: string;
  email: string;
  subject?: string;
}

export function ContactButtons({ phone, email, subject }: ContactButtonsProps): ReactNode {
  const openLink = useOpenLink();
  const mailQuery = subject ? `?subject=${encodeURIComponent(subject)}` : '';
  return (
    <EqualColumns>
      <Button
        label="Call"
        variant="secondary"
        icon={Phone}
        isCompact
        onPress={() => openLink(`tel:${phone}`)}
      />
      <Button
        label="Email"
        variant="secondary"
        icon={Mail}
        isCompact
        onPress={() => openLink(`mailto:${email}${mailQuery}`)}
      />
    </EqualColumns>
  );
}
