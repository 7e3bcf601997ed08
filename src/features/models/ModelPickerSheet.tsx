import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { SearchBox } from '@/components/ui/SearchBox';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/utils/use-debounced-value';
import { formatDivisionAndCity } from './divisions';
import { ModelRow } from './ModelRow';
import { useModels, type ModelSummary } from './queries';

interface ModelPickerSheetProps {
  title: string;
  selectedIds: string[];
  onPressModel: (model: ModelSummary) => void;
  onClose: () => void;
  /** The "Done" button of a multiple choice. */
  footer?: ReactNode;
}

/** A searchable list of models. It is open for as long as it is mounted. */
export function ModelPickerSheet({
  title,
  selectedIds,
  onPressModel,
  onClose,
  footer,
}: ModelPickerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useModels({ search: search || undefined });
  const models = usePagedItems(query);

  return (
    <Sheet title={title} isOpen isFullHeight onClose={onClose} footer={footer}>
      <SearchBox value={searchText} onChange={setSearchText} placeholder="Search by name" />
      <QueryList
        query={query}
        rows={models}
        keyExtractor={(model) => model.id}
        extraData={selectedIds}
        skeleton={<ListSkeleton hasThumbnails />}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No models found"
            message={
              search
                ? 'Check the spelling, or try a shorter name.'
                : 'Add a model on the Roster tab first.'
            }
          />
        }
        renderItem={({ item: model }) => (
          <ModelRow
            model={model}
            subtitle={formatDivisionAndCity(model)}
            accessory={<SelectionMark isSelected={selectedIds.includes(model.id)} />}
            onPress={() => onPressModel(model)}
          />
        )}
      />
    </Sheet>
  );
}
