import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, useContentBottomPadding } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { ModelThumbnail } from '@/features/models/ModelRow';
import { formatTimeAgo } from '@/utils/dates';
import { DELIVERY_BADGES } from './delivery-wording';
import { toEnquiryInput } from './enquiry-form-schema';
import { useVisitorEnquiries, type VisitorEnquiry } from './visitor-enquiries';
import { formatModelNames, formatShoot } from './wording';

function VisitorEnquiryRow({ enquiry }: { enquiry: VisitorEnquiry }): ReactNode {
  const { entryId, values, status, refCode, createdAt } = enquiry;
  return (
    <ListRow
      leading={<ModelThumbnail model={values.models[0] ?? { cover: null }} width={66} />}
      overline={formatTimeAgo(createdAt)}
      title={formatModelNames(values.models)}
      subtitle={formatShoot(toEnquiryInput(values))}
      onPress={() => router.push(`/enquiries/${entryId}`)}
    >
      <View style={styles.status}>
        <Badge {...DELIVERY_BADGES[status]} />
        <Text variant="overline" color="textSecondary">
          {refCode}
        </Text>
      </View>
    </ListRow>
  );
}

function VisitorEnquiryList(): ReactNode {
  const enquiries = useVisitorEnquiries();
  const paddingBottom = useContentBottomPadding();
  return (
    <FlashList
      data={enquiries}
      keyExtractor={(enquiry) => enquiry.entryId}
      renderItem={({ item }) => <VisitorEnquiryRow enquiry={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      ListEmptyComponent={
        <EmptyState
          icon={Send}
          title="No enquiries yet"
          message="Tap Enquire on a model’s profile. What you send from this phone is listed here."
          action={{ label: 'Browse the roster', onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}

export function YourEnquiriesScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Your enquiries" />}>
      <VisitorEnquiryList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
});
