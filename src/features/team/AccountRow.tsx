import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { ModelRow } from '@/features/models/ModelRow';
import { EmailAvatar } from './EmailAvatar';
import type { TeamMember } from './queries';

interface AccountRowProps {
  account: Pick<TeamMember, 'email' | 'model'>;
  caption: string;
  badge?: BadgeProps;
  onPress?: () => void;
}

/** A member or an invitation. Staff have no name, so the email's local part is the title. */
export function AccountRow({
  account: { email, model },
  caption,
  badge,
  onPress,
}: AccountRowProps): ReactNode {
  const rowProps = {
    accessory: badge && <Badge {...badge} />,
    onPress,
    children: (
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    ),
  };
  if (model) return <ModelRow model={model} subtitle={email} {...rowProps} />;
  const [localPart = '', domain] = email.split('@');
  return (
    <ListRow
      title={localPart}
      titleLineCount={1}
      subtitle={`@${domain}`}
      leading={<EmailAvatar email={email} />}
      {...rowProps}
    />
  );
}
