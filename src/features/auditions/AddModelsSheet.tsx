import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ModelPickerSheet } from '@/features/models/ModelPickerSheet';
import type { ModelSummary } from '@/features/models/queries';
import { formatCount } from '@/utils/text';
import { MAX_MODEL_COUNT } from './audition-form-schema';

interface AddModelsSheetProps {
  /** Shown as selected; pressing one does nothing. */
  assignedIds: string[];
  onAdd: (models: ModelSummary[]) => void;
  onClose: () => void;
}

export function AddModelsSheet({ assignedIds, onAdd, onClose }: AddModelsSheetProps): ReactNode {
  const [models, setModels] = useState<ModelSummary[]>([]);
  const selectedIds = [...assignedIds, ...models.map((model) => model.id)];
  const isFull = selectedIds.length >= MAX_MODEL_COUNT;

  function toggleModel(model: ModelSummary): void {
    if (selectedIds.includes(model.id)) setModels(models.filter(({ id }) => id !== model.id));
    else if (!isFull) setModels([...models, model]);
  }

  return (
    <ModelPickerSheet
      title="Add models"
      selectedIds={selectedIds}
      onPressModel={toggleModel}
      onClose={onClose}
      footer={
        <>
          {isFull && <Notice message={`An audition can have up to ${MAX_MODEL_COUNT} models.`} />}
          <Button
            label={models.length ? `Add ${formatCount(models.length, 'model')}` : 'Choose models'}
            isDisabled={models.length === 0}
            onPress={() => {
              onClose();
              onAdd(models);
            }}
          />
        </>
      }
    />
  );
}
