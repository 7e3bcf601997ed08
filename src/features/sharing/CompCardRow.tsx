import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { useOpenLink } from '@/components/ui/use-open-link';
import type { ModelSummary } from '@/features/models/queries';
import { useServices } from '@/services/context';
import { createCompCardLink } from './links';

/** Hands the PDF to the phone's browser, which can show, save, print and forward it. */
export function CompCardRow({ model }: { model: ModelSummary }): ReactNode {
  const { apiUrl } = useServices();
  const openLink = useOpenLink();
  if (!model.published) return null;
  return (
    <MenuGroup>
      <MenuRow
        icon={FileDown}
        title="Download comp card"
        subtitle="A two-sided PDF"
        onPress={() => openLink(createCompCardLink(apiUrl, model.id))}
      />
    </MenuGroup>
  );
}
