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
  onToggle: (model: EnquiryModel) => void;
  onClose: () => void;
}

/** The enquiry's models followed by the rest of the shortlist, without unavailable ones. */
function listCandidates(selectedModels: EnquiryModel[]): EnquiryModel[] {
  const shortlistedModels = useShortlistStore
    .getState()
    .items.map((item) => item.model)
    .filter((model) => model.published && !selectedModels.some(({ id }) => id === model.id));
  return [...selectedModels, ...shortlistedModels];
}

export function AddModelsSheet({
  selectedModels,
  onToggle,
  onClose,
}: AddModelsSheetProps): ReactNode {
  // Fixed on opening, so that rows do not move as they are toggled.
  const [candidates] = useState(() => listCandidates(selectedModels));
  const [hasModelsToAdd] = useState(candidates.length > selectedModels.length);

  return (
    <Sheet
      title="Add from your shortlist"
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
