import type { ReactNode } from 'react';
import { useReminderTaps } from '@/features/reminders/use-reminder-taps';
import { PlainStack } from './PlainStack';

export function TalentStack(): ReactNode {
  useReminderTaps();
  return <PlainStack />;
}
