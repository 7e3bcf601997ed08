import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { spacing } from '@/constants/theme';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { useDebouncedValue } from '@/utils/use-debounced-value';
import { ClientList } from './ClientList';

function openNewClient(): void {
  router.push('/staff/clients/new');
}

export function ClientsScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  return (
    <Screen
      header={
        <TabHeader
          overline="Brands and studios"
          title="Clients"
          accessory={<IconButton icon={Plus} label="New client" onPress={openNewClient} />}
        />
      }
    >
      <View style={styles.search}>
        <SearchBox value={searchText} onChange={setSearchText} placeholder="Search clients" />
      </View>
      <ClientList
        key={search}
        search={search}
        header={<PendingChangesNotice />}
        onPressClient={(client) => router.push(`/staff/clients/${client.id}`)}
        onAddClient={openNewClient}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingBottom: spacing.sm } });
