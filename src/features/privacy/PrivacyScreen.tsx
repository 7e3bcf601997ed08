import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackHeader } from '@/components/ui/Header';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionLabel';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/components/ui/use-open-link';
import { spacing } from '@/constants/theme';
import { usePrivacyNotice, type PrivacyNotice } from './queries';

/** The agency's number is formatted for reading, and a `tel:` URL allows no spaces. */
function toTelUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

function ContactSection({ text, email, phone }: PrivacyNotice['contact']): ReactNode {
  const openLink = useOpenLink();
  return (
    <Section title="Contact us">
      <Text color="textSecondary">{text}</Text>
      <MenuGroup>
        <MenuRow icon={Mail} title={email} onPress={() => openLink(`mailto:${email}`)} />
        {phone && <MenuRow icon={Phone} title={phone} onPress={() => openLink(toTelUrl(phone))} />}
      </MenuGroup>
    </Section>
  );
}

function NoticeText({ introduction, sections, contact }: PrivacyNotice): ReactNode {
  return (
    <>
      <Text>{introduction}</Text>
      {sections.map(({ title, entries }) => (
        <Section key={title} title={title}>
          {entries.map(({ label, text }) => (
            <View key={label} style={styles.entry}>
              <Text variant="bodyStrong">{label}</Text>
              <Text selectable color="textSecondary">
                {text}
              </Text>
            </View>
          ))}
        </Section>
      ))}
      <ContactSection {...contact} />
    </>
  );
}

function NoticeSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.skeletonParagraph}>
          <SkeletonShape height={14} />
          <SkeletonShape height={14} />
          <SkeletonShape height={14} />
          <SkeletonShape width="60%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

export function PrivacyScreen(): ReactNode {
  const query = usePrivacyNotice();
  return (
    <Screen header={<StackHeader title="Privacy notice" />}>
      <ScrollContent query={query}>
        <QueryView query={query} skeleton={<NoticeSkeleton />}>
          {(notice) => <NoticeText {...notice} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2 },
  skeleton: { gap: spacing.xxl },
  skeletonParagraph: { gap: 10 },
});
