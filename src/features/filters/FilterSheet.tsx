import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { ActionRow } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { DIVISION_LABELS } from '@/features/models/divisions';
import type { ModelFilters } from '@/features/models/queries';
import { useMeasurementUnit } from '@/stores/preferences';
import { formatCount } from '@/utils/text';
import { useDebouncedValue } from '@/utils/use-debounced-value';
import { hasActiveFilters, toModelFilters, type CastingFilters } from './casting-filters';
import { FilterControls } from './FilterControls';
import { MEASUREMENT_FIELDS } from './measurement-ranges';
import { useFilterOptions, useModelCount } from './queries';

function describeResult(modelCount: number | undefined): string {
  if (modelCount === undefined) return 'Show models';
  return modelCount === 0 ? 'No matches' : `Show ${formatCount(modelCount, 'model')}`;
}

interface FilterSheetProps {
  /** What the roster is already narrowed to. */
  scope: Pick<ModelFilters, 'division' | 'search'>;
  appliedFilters: CastingFilters;
  onApply: (filters: CastingFilters) => void;
  onClose: () => void;
}

function FilterSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {MEASUREMENT_FIELDS.flatMap((field) => [
        <SkeletonShape key={`${field}-label`} width="25%" height={14} />,
        <SkeletonShape key={`${field}-slider`} height={26} />,
      ])}
    </Skeleton>
  );
}

/** Edits a draft, which closing the sheet discards. It is open for as long as it is mounted. */
export function FilterSheet({
  scope,
  appliedFilters,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const [draft, setDraft] = useState(appliedFilters);
  const unit = useMeasurementUnit();
  const optionsQuery = useFilterOptions();
  const debouncedDraft = useDebouncedValue(draft);
  const { data: modelCount } = useModelCount({ ...scope, ...toModelFilters(debouncedDraft, unit) });

  const footer = (
    <ActionRow
      leading={
        <Button
          label="Reset"
          variant="secondary"
          isDisabled={!hasActiveFilters(draft)}
          onPress={() => setDraft({})}
        />
      }
    >
      <Button label={describeResult(modelCount)} onPress={() => onApply(draft)} />
    </ActionRow>
  );

  return (
    <Sheet
      title={`Filter ${scope.division ? DIVISION_LABELS[scope.division] : 'all divisions'}`}
      isOpen
      isFullHeight
      onClose={onClose}
      footer={footer}
    >
      <ScrollContent>
        <QueryView query={optionsQuery} skeleton={<FilterSkeleton />}>
          {(options) => (
            <FilterControls
              options={options}
              division={scope.division}
              filters={draft}
              onChange={setDraft}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg, paddingTop: spacing.xl } });
