import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ModelEditor } from './ModelEditor';
import { ModelFields } from './ModelFields';

export function EditModelScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ModelEditor modelId={id} title="Edit model">
      <ModelFields />
    </ModelEditor>
  );
}
