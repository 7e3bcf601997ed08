import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/SectionLabel';
import { formatDivisionAndCity } from '@/features/models/divisions';
import { ModelRow } from '@/features/models/ModelRow';
import { AddModelsSheet } from './AddModelsSheet';
import type { AuditionFormValues } from './audition-form-schema';

/** The models that a new audition is assigned to. */
export function ModelsField(): ReactNode {
  const { value: models, onChange } = useController<AuditionFormValues, 'models'>({
    name: 'models',
  }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Section title={`Models · ${models.length}`}>
      {models.length > 0 && (
        <View>
          {models.map((model) => (
            <ModelRow
              key={model.id}
              model={model}
              subtitle={formatDivisionAndCity(model)}
              accessory={
                <IconButton
                  icon={X}
                  label={`Remove ${model.displayName}`}
                  onPress={() => onChange(models.filter(({ id }) => id !== model.id))}
                />
              }
            />
          ))}
        </View>
      )}
      <Button label="Add models" variant="secondary" icon={UserPlus} onPress={openSheet} />
      {isSheetOpen && (
        <AddModelsSheet
          assignedIds={models.map((model) => model.id)}
          onAdd={(addedModels) => onChange([...models, ...addedModels])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
