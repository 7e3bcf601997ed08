import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import { Toggle } from '@/components/ui/Toggle';

interface PublishedRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PublishedRow({ value, onChange }: PublishedRowProps): ReactNode {
  return (
    <MenuRow
      icon={value ? Eye : EyeOff}
      title="Published"
      subtitle={value ? 'On the public roster' : 'Hidden from visitors'}
      accessory={<Toggle label="Published" value={value} onChange={onChange} />}
    />
  );
}
