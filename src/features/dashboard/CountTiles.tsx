import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/Row';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Dashboard } from './queries';

const TILE_HEIGHT = 130;

interface CountTileProps {
  icon: LucideIcon;
  count: number;
  singularLabel: string;
  pluralLabel: string;
  path: string;
  isUrgent?: boolean;
}

function CountTile({
  icon: Icon,
  count,
  singularLabel,
  pluralLabel,
  path,
  isUrgent,
}: CountTileProps): ReactNode {
  const label = count === 1 ? singularLabel : pluralLabel;
  const iconColor = isUrgent ? colors.accent : colors.textMuted;
  return (
    <Card
      accessibilityLabel={`${label}: ${count}`}
      onPress={() => router.navigate(path)}
      style={[styles.tile, isUrgent && styles.urgentTile]}
    >
      <View style={styles.icons}>
        <Icon size={sizes.icon} color={iconColor} />
        <ArrowUpRight size={18} color={iconColor} />
      </View>
      <Text variant="display" color={count > 0 ? 'textPrimary' : 'textMuted'} numberOfLines={1}>
        {count}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

export function CountTiles({ dashboard }: { dashboard: Dashboard }): ReactNode {
  return (
    <View style={styles.grid}>
      <EqualColumns>
        <CountTile
          icon={Inbox}
          count={dashboard.newEnquiryCount}
          singularLabel="New enquiry"
          pluralLabel="New enquiries"
          path="/staff/enquiries?status=new"
          isUrgent={dashboard.newEnquiryCount > 0}
        />
        <CountTile
          icon={CalendarDays}
          count={dashboard.todayBookingCount}
          singularLabel="Booking today"
          pluralLabel="Bookings today"
          path={`/staff/bookings?date=${dashboard.today}`}
        />
      </EqualColumns>
      <EqualColumns>
        <CountTile
          icon={MapPinCheck}
          count={dashboard.pendingCheckInCount}
          singularLabel="Check-in to review"
          pluralLabel="Check-ins to review"
          path="/staff/check-ins"
        />
        <CountTile
          icon={Images}
          count={dashboard.pendingMediaCount}
          singularLabel="Media to approve"
          pluralLabel="Media to approve"
          path="/staff/media-approvals"
        />
      </EqualColumns>
    </View>
  );
}

export function CountTilesSkeleton(): ReactNode {
  const tile = <SkeletonShape height={TILE_HEIGHT} radius={radii.card} />;
  const row = (
    <EqualColumns>
      {tile}
      {tile}
    </EqualColumns>
  );
  return (
    <Skeleton style={styles.grid}>
      {row}
      {row}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md },
  tile: { flexGrow: 1, minHeight: TILE_HEIGHT, paddingBottom: spacing.md },
  urgentTile: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 14 },
});
