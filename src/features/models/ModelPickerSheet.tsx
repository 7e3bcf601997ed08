import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { SearchSheet } from '@/components/forms/SearchSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { formatDivisionAndCity } from './divisions';
import { ModelRow } from './ModelRow';
import { useModels, type ModelSummary } from './queries';

interface ModelListProps {
  search: string;
  selectedIds: string[];
  onPressModel: (model: ModelSummary) => void;
}

function ModelList({ search, selectedIds, onPressModel }: ModelListProps): ReactNode {
  const query = useModels({ search: search || undefined });
  const models = usePagedItems(query);
  return (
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
  );
}

interface ModelPickerSheetProps extends Omit<ModelListProps, 'search'> {
  title: string;
  onClose: () => void;
  /** The "Done" button of a multiple choice. */
  footer?: ReactNode;
}

export function ModelPickerSheet({
  title,
  onClose,
  footer,
  ...listProps
}: ModelPickerSheetProps): ReactNode {
  return (
    <SearchSheet title={title} placeholder="Search by name" onClose={onClose} footer={footer}>
      {(search) => <ModelList {...listProps} search={search} />}
    </SearchSheet>
  );
}
