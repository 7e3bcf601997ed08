import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { PendingChangesNotice } from '@/features/offline/PendingChangesNotice';
import { ClientList } from './ClientList';

function openNewClient(): void {
  router.push('/staff/clients/new');
}

export function ClientsScreen(): ReactNode {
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
      <ClientList
        header={<PendingChangesNotice />}
        onPressClient={(client) => router.push(`/staff/clients/${client.id}`)}
        onAddClient={openNewClient}
      />
    </Screen>
  );
}
