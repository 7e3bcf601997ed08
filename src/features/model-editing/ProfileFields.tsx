import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '@/components/forms/TextField';
import { EqualColumns } from '@/components/ui/Row';
import { Section } from '@/components/ui/SectionLabel';
import { colors } from '@/constants/theme';
import { getBustLabel } from '@/features/models/divisions';
import { UnitControl } from '@/features/models/UnitControl';
import { LengthField, UnitSuffix } from './LengthField';

/** The fields of `profileFormSchema`. */
export function ProfileFields(): ReactNode {
  const division = useWatch({ name: 'division' });
  return (
    <>
      <Section title="Measurements" accessory={<UnitControl />}>
        <LengthField
          name="heightCm"
          label="Height"
          hint="The other measurements are optional."
          isHeight
        />
        <EqualColumns>
          <LengthField name="bustCm" label={getBustLabel(division)} />
          <LengthField name="waistCm" label="Waist" />
        </EqualColumns>
        <EqualColumns>
          <LengthField name="hipsCm" label="Hips" />
          <TextField
            name="shoeEu"
            label="Shoe"
            inputMode="decimal"
            trailing={<UnitSuffix unit="EU" />}
          />
        </EqualColumns>
        <EqualColumns>
          <TextField name="hair" label="Hair" />
          <TextField name="eyes" label="Eyes" />
        </EqualColumns>
      </Section>
      <Section title="About">
        <TextField name="city" label="City" isOptional autoCapitalize="words" />
        <TextField
          name="instagram"
          label="Instagram"
          isOptional
          placeholder="Handle or profile link"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          leading={<AtSign size={18} color={colors.textMuted} />}
        />
        <TextField
          name="bio"
          label="Bio"
          isOptional
          multiline
          placeholder="Experience, skills and languages"
        />
      </Section>
    </>
  );
}
