import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useDevice } from '@/services/context';
import { Button } from './Button';
import { EqualColumns } from './Row';

interface ContactButtonsProps {
  /** E.164. */
  phone: string;
  email: string;
  subject?: string;
}

export function ContactButtons({ phone, email, subject }: ContactButtonsProps): ReactNode {
  const { toast } = useDevice();

  function startCall(): void {
    Linking.openURL(`tel:${phone}`).catch(() => toast.show('This device can’t make calls.'));
  }

  function composeEmail(): void {
    const query = subject ? `?subject=${encodeURIComponent(subject)}` : '';
    Linking.openURL(`mailto:${email}${query}`).catch(() =>
      toast.show('This device has no email app.'),
    );
  }

  return (
    <EqualColumns>
      <Button label="Call" variant="secondary" icon={Phone} isCompact onPress={startCall} />
      <Button label="Email" variant="secondary" icon={Mail} isCompact onPress={composeEmail} />
    </EqualColumns>
  );
}
