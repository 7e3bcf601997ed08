import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Model } from '@/features/models/queries';
import { UnitControl } from '@/features/models/UnitControl';
import { useMeasurementUnit } from '@/stores/preferences';
import { getStatRows, type Stat } from './stats';

// A longer label, such as "Bust/Chest", is wider than a quarter of the card.
const MAX_COLUMN_LABEL_LENGTH = 6;

function StatCell({ label, value, suffix, isInColumn }: Stat & { isInColumn: boolean }): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value} ${suffix ?? ''}`.trim()}
      style={[styles.cell, isInColumn && styles.column]}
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

/** Lines its cells up in four columns, or spreads them evenly when a label is too long for one. */
function StatRow({ stats }: { stats: Stat[] }): ReactNode {
  const hasColumns = stats.every(({ label }) => label.length <= MAX_COLUMN_LABEL_LENGTH);
  return (
    <View style={[styles.row, hasColumns ? styles.columns : styles.spread]}>
      {stats.map((stat) => (
        <StatCell key={stat.label} {...stat} isInColumn={hasColumns} />
      ))}
    </View>
  );
}

export function StatsSection({ model }: { model: Model }): ReactNode {
  const statRows = getStatRows(model, useMeasurementUnit());
  return (
    <View style={styles.section}>
      <SectionLabel title="Stats" accessory={<UnitControl />} />
      <Card style={styles.card}>
        {statRows.map((stats, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <StatRow stats={stats} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  columns: { marginRight: -spacing.md },
  spread: { justifyContent: 'space-between', columnGap: spacing.sm },
  cell: { maxWidth: '100%', gap: 2 },
  column: { minWidth: '24%', paddingRight: spacing.md },
});
