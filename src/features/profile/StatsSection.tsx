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

function StatCell({ label, value, suffix }: Stat): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value} ${suffix ?? ''}`.trim()} style={styles.cell}>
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

export function StatsSection({ model }: { model: Model }): ReactNode {
  const statRows = getStatRows(model, useMeasurementUnit());
  return (
    <View style={styles.section}>
      <SectionLabel title="Stats" accessory={<UnitControl />} />
      <Card style={styles.card}>
        {statRows.map((stats, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <View style={styles.row}>
              {stats.map((stat) => (
                <StatCell key={stat.label} {...stat} />
              ))}
            </View>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginRight: -spacing.md },
  cell: { minWidth: '24%', maxWidth: '100%', gap: 2, paddingRight: spacing.md },
});
