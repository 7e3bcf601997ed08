import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackHeader } from '@/components/ui/Header';
import { MenuGroup, MenuRow } from '@/components/ui/MenuRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/components/ui/use-open-link';
import { usePrivacyNotice, type PrivacyNotice } from './queries';

function ContactSection({ text, email, phone }: PrivacyNotice['contact']): ReactNode {
  const openLink = useOpenLink();
  return (
    <Section title="Contact us">
      <Text color="textSecondary">{text}</Text>
      <MenuGroup>
        <MenuRow icon={Mail} title={email} onPress={() => openLink(`mailto:${email}`)} />
        {phone && <MenuRow icon={Phone} title={phone} onPress={() => openLink(`tel:${phone}`)} />}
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

export function PrivacyScreen(): ReactNode {
  const query = usePrivacyNotice();
  return (
    <Screen header={<StackHeader title="Privacy notice" />}>
      <ScrollContent query={query}>
        <QueryView query={query}>{(notice) => <NoticeText {...notice} />}</QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { gap: 2 } });
