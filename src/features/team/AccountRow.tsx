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

/** Staff have no name, so the email's local part stands for it. */
export function getAccountName({ email, model }: AccountRowProps['account']): string {
  // A zero-width space lets a long local part wrap after a dot.
  return model?.displayName ?? email.slice(0, email.indexOf('@')).replaceAll('.', '.\u200B');
}

/** A member or an invitation. */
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
  return (
    <ListRow
      title={getAccountName({ email, model })}
      titleLineCount={1}
      subtitle={email.slice(email.indexOf('@'))}
      leading={<EmailAvatar email={email} />}
      {...rowProps}
    />
  );
}
