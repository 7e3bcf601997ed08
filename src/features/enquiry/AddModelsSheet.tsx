import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet } from '@/components/ui/Sheet';
import { ModelRow } from '@/features/models/ModelRow';
import { useShortlistStore } from '@/stores/shortlist';
import type { EnquiryModel } from './enquiry-form-schema';

interface AddModelsSheetProps {
  selectedModels: EnquiryModel[];
  /** The models that the form opened with, who may not be on the shortlist. */
  requestedModels: EnquiryModel[];
  onToggle: (model: EnquiryModel) => void;
  onClose: () => void;
}

/** `models` followed by the available shortlisted ones, each listed once. */
function listCandidates(models: EnquiryModel[]): EnquiryModel[] {
  const shortlistedModels = useShortlistStore
    .getState()
    .items.map((item) => item.model)
    .filter((model) => model.published);
  return [...new Map([...models, ...shortlistedModels].map((model) => [model.id, model])).values()];
}

export function AddModelsSheet({
  selectedModels,
  requestedModels,
  onToggle,
  onClose,
}: AddModelsSheetProps): ReactNode {
  // Fixed on opening, so that rows do not move as they are toggled.
  const [candidates] = useState(() => listCandidates([...selectedModels, ...requestedModels]));
  const [hasModelsToAdd] = useState(candidates.length > selectedModels.length);

  return (
    <Sheet
      title="Add models"
      isOpen
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View>
        {candidates.map((model) => (
          <ModelRow
            key={model.id}
            model={model}
            accessory={
              <SelectionMark isSelected={selectedModels.some(({ id }) => id === model.id)} />
            }
            onPress={() => onToggle(model)}
          />
        ))}
      </View>
      {!hasModelsToAdd && (
        <Notice
          icon={Heart}
          message="To add someone, tap their heart on the roster. We’ll keep what you’ve typed."
        />
      )}
    </Sheet>
  );
}
