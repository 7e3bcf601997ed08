import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/components/ui/use-open-link';
import type { Model } from '@/features/models/queries';

export function AboutSection({ model: { bio, instagram } }: { model: Model }): ReactNode {
  const openLink = useOpenLink();
  if (!bio && !instagram) return null;
  return (
    <Section title="About">
      {bio ? <Text color="textSecondary">{bio}</Text> : null}
      {instagram ? (
        <MenuGroup>
          <MenuRow
            icon={AtSign}
            title={instagram}
            subtitle="Instagram"
            onPress={() => openLink(`https://www.instagram.com/${instagram}/`)}
          />
        </MenuGroup>
      ) : null}
    </Section>
  );
}
