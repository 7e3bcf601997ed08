import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { Section } from '@/components/ui/SectionLabel';
import { colors } from '@/constants/theme';

const STATUS_OPTIONS = [
  { value: 'confirmed', label: 'Confirmed' },
  { value: 'option', label: 'Option' },
];

function InitialStatusField(): ReactNode {
  const isConfirmed = useWatch({ name: 'status' }) === 'confirmed';
  return (
    <ChoiceField
      name="status"
      label="Status"
      options={STATUS_OPTIONS}
      hint={
        isConfirmed
          ? 'Talent get an email and a call-time reminder.'
          : 'Holds the date until you confirm.'
      }
    />
  );
}

interface TermsSectionProps {
  hasStatusField: boolean;
  rateLabel?: string;
  rateHint?: string;
}

export function TermsSection({
  hasStatusField,
  rateLabel = 'Rate',
  rateHint = 'Talent never see the rate.',
}: TermsSectionProps): ReactNode {
  return (
    <Section title="Terms">
      {hasStatusField && <InitialStatusField />}
      <TextField
        name="rate"
        label={rateLabel}
        isOptional
        hint={rateHint}
        inputMode="decimal"
        leading={<IndianRupee size={18} color={colors.textSecondary} />}
      />
    </Section>
  );
}

export function TalentInstructionsSection(): ReactNode {
  return (
    <Section title="What talent see">
      <TextField
        name="contactRole"
        label="Ask for"
        isOptional
        placeholder="A role, like line producer"
      />
      <TextField name="wardrobe" label="Wardrobe" isOptional multiline />
      <TextField name="notes" label="Notes" isOptional multiline />
    </Section>
  );
}
