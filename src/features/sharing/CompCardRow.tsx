import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { MenuRow } from '@/components/ui/MenuRow';
import { useServices } from '@/services/context';
import { createCompCardLink } from './links';

/** Hands the PDF to the phone's browser, which can show, save, print and forward it. */
export function CompCardRow({ modelId }: { modelId: string }): ReactNode {
  const { apiUrl, device } = useServices();

  function openCompCard(): void {
    Linking.openURL(createCompCardLink(apiUrl, modelId)).catch(() =>
      device.toast.show('Couldn’t open the comp card. This phone has no browser to open it in.'),
    );
  }

  return (
    <MenuRow
      icon={FileDown}
      title="Download comp card"
      subtitle="Two-sided PDF, ready to print"
      onPress={openCompCard}
    />
  );
}
