import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { MenuGroup } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/SectionLabel';
import { DIVISION_OPTIONS } from '@/features/models/divisions';
import { ProfileFields } from './ProfileFields';
import { PublishedRow } from './PublishedRow';

/** The fields of `modelFormSchema`. */
export function ModelFields(): ReactNode {
  const { value, onChange } = useController({ name: 'published' }).field;
  return (
    <>
      <TextField name="displayName" label="Name" autoCapitalize="words" autoCorrect={false} />
      <ChoiceField name="division" label="Division" options={DIVISION_OPTIONS} />
      <ProfileFields />
      <Section title="Visibility">
        <MenuGroup>
          <PublishedRow value={value} onChange={onChange} />
        </MenuGroup>
      </Section>
    </>
  );
}
