import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useOpenLink } from '@/components/ui/use-open-link';
import type { ModelSummary } from '@/features/models/queries';
import { useServices } from '@/services/context';
import { createCompCardLink } from './links';

/** Hands the PDF to the phone's browser, which can show, save, print and forward it. */
export function CompCardButton({ model }: { model: ModelSummary }): ReactNode {
  const { apiUrl } = useServices();
  const openLink = useOpenLink();
  if (!model.published) return null;
  return (
    <Button
      label="Comp card"
      accessibilityLabel="Download comp card"
      icon={FileDown}
      variant="link"
      isCompact
      onPress={() => openLink(createCompCardLink(apiUrl, model.id))}
    />
  );
}
