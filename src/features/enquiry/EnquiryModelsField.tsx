import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Field } from '@/components/forms/Field';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { ModelThumbnail } from '@/features/models/ModelRow';
import { AddModelsSheet } from './AddModelsSheet';
import { toEnquiryModel, type EnquiryFormValues, type EnquiryModel } from './enquiry-form-schema';
import { TILE_SIZE } from './model-tile';
import { formatModelNames } from './wording';

/** Edits the form's `models`. */
export function EnquiryModelsField({
  requestedModels,
}: {
  requestedModels: EnquiryModel[];
}): ReactNode {
  const {
    field: { ref, value: models, onChange },
    fieldState: { error },
  } = useController<EnquiryFormValues, 'models'>({ name: 'models' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleModel(model: EnquiryModel): void {
    const otherModels = models.filter(({ id }) => id !== model.id);
    onChange(otherModels.length < models.length ? otherModels : [...models, toEnquiryModel(model)]);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Field label={formatModelNames(models) || 'Models'} error={error?.message} focusRef={ref}>
      <View style={styles.tiles}>
        {models.map((model) => (
          <Touchable
            key={model.id}
            aria-label={`Remove ${model.displayName}`}
            onPress={() => toggleModel(model)}
          >
            <ModelThumbnail model={model} width={TILE_SIZE.width} />
            <View style={styles.removeDisc}>
              <X size={12} color={colors.textPrimary} />
            </View>
          </Touchable>
        ))}
        <Touchable
          aria-label="Add models"
          onPress={openSheet}
          style={[styles.addTile, error && styles.invalidTile]}
        >
          <Plus size={18} color={colors.textSecondary} />
          <Text variant="badge" color="textSecondary">
            Add
          </Text>
        </Touchable>
      </View>
      {isSheetOpen && (
        <AddModelsSheet
          selectedModels={models}
          requestedModels={requestedModels}
          onToggle={toggleModel}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: spacing.xs },
  removeDisc: {
    ...centered,
    position: 'absolute',
    top: -6,
    right: -6,
    width: 24,
    height: 24,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.canvas,
    backgroundColor: colors.ornament,
  },
  addTile: {
    ...centered,
    gap: spacing.xs,
    width: TILE_SIZE.width,
    height: TILE_SIZE.height,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  invalidTile: { borderColor: colors.danger },
});
