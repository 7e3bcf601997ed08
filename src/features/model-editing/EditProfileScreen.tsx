import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/stores/session';
import { ModelEditor } from './ModelEditor';
import { ProfileFields } from './ProfileFields';

export function EditProfileScreen(): ReactNode {
  const modelId = useCurrentUser()?.modelId;
  if (!modelId) return null;
  return (
    <ModelEditor modelId={modelId} title="Edit profile">
      <Text variant="caption" color="textSecondary">
        Clients cast from these details. To change your name or division, ask your booker.
      </Text>
      <ProfileFields />
    </ModelEditor>
  );
}
