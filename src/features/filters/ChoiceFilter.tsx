import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Section } from '@/components/ui/SectionLabel';

const COLLAPSED_OPTION_COUNT = 12;

interface ChoiceFilterProps {
  title: string;
  /** Most common first. */
  options: string[];
  selectedValues: string[];
  onToggle: (value: string) => void;
}

export function ChoiceFilter({
  title,
  options,
  selectedValues,
  onToggle,
}: ChoiceFilterProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const listedOptions = isExpanded ? options : options.slice(0, COLLAPSED_OPTION_COUNT);
  const values = [...new Set([...listedOptions, ...selectedValues])].sort((first, second) =>
    first.localeCompare(second),
  );
  if (values.length === 0) return null;
  return (
    <Section title={title}>
      <ChipWrap>
        {values.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={value}
            accessibilityLabel={`${title}: ${value}`}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
        {listedOptions.length < options.length && (
          <Button
            label={`Show all ${options.length}`}
            variant="link"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipWrap>
    </Section>
  );
}
