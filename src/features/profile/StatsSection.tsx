import { Fragment, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
  type ViewStyle,
} from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { Model } from '@/features/models/queries';
import { UnitControl } from '@/features/models/UnitControl';
import { useMeasurementUnit } from '@/stores/preferences';
import { getStatRows, type Stat } from './stats';

// A longer label or value, such as "Bust/chest" or "Dark brown", overflows a quarter of the card.
const MAX_SHORT_TEXT_LENGTH = 6;
const EQUAL_COLUMN_WIDTHS: DimensionValue[] = ['24%', '24%', '24%'];
const LONG_LABEL_COLUMN_WIDTHS: DimensionValue[] = ['23%', '34%', '22%'];
const HALF_COLUMN_WIDTHS: DimensionValue[] = ['50%', '50%', '50%'];
const MIN_LONG_LABEL_SCREEN_WIDTH = 360;

function getColumnWidths(stats: Stat[], screenWidth: number): DimensionValue[] {
  if (stats.every(({ label }) => label.length <= MAX_SHORT_TEXT_LENGTH)) return EQUAL_COLUMN_WIDTHS;
  return screenWidth < MIN_LONG_LABEL_SCREEN_WIDTH ? HALF_COLUMN_WIDTHS : LONG_LABEL_COLUMN_WIDTHS;
}

/** Four measurements must share a line on a small phone, so their gap is the smallest. */
function getTrailingGap({ value }: Stat, rowLength: number): number {
  if (value.length > MAX_SHORT_TEXT_LENGTH) return spacing.xl;
  return rowLength === 4 ? spacing.xs : spacing.md;
}

function StatCell({ label, value, suffix, style }: Stat & { style?: ViewStyle }): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value} ${suffix ?? ''}`.trim()}
      style={[styles.cell, style]}
    >
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="heading">
        {value}
        {suffix && <Text variant="caption" color="textSecondary">{` ${suffix}`}</Text>}
      </Text>
    </View>
  );
}

interface StatRowProps {
  stats: Stat[];
  /** The minimum width of each column but the last. */
  columnWidths: DimensionValue[];
}

function StatRow({ stats, columnWidths }: StatRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map((stat, index) => {
        const isLast = index === stats.length - 1;
        const style = {
          minWidth: columnWidths[index],
          paddingRight: getTrailingGap(stat, stats.length),
        };
        return <StatCell key={stat.label} {...stat} style={isLast ? undefined : style} />;
      })}
    </View>
  );
}

export function StatsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonShape width="30%" height={14} />
      <SkeletonShape height={146} radius={radii.card} />
    </Skeleton>
  );
}

export function StatsSection({ model }: { model: Model }): ReactNode {
  const statRows = getStatRows(model, useMeasurementUnit());
  const columnWidths = getColumnWidths(statRows.flat(), useWindowDimensions().width);
  return (
    <View style={styles.section}>
      <SectionLabel title="Stats" accessory={<UnitControl />} />
      <Card style={styles.card}>
        {statRows.map((stats, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <Divider />}
            <StatRow stats={stats} columnWidths={columnWidths} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.md },
  // The last cell may extend into the card's padding rather than wrap.
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginRight: -spacing.md },
  cell: { maxWidth: '100%', gap: 2 },
  skeleton: { gap: 23, paddingTop: 15 },
});
