import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRouteQuery } from '../../api/hooks';
import { useMembership, usePermission } from '../../api/session-hooks';
import { DetailHeader } from '../../components/detail-screen';
import { DateRangeFilter } from '../../components/list/date-range-filter';
import { usePeriodPresets, type Period } from '../../components/list/periods';
import { getVisibleData, QueryView } from '../../components/query-view';
import { ScrollScreen } from '../../components/scroll-screen';
import { SecondaryText } from '../../components/text';
import { joinDetails, ROLE_LABELS } from '../../formatting/text';
import { layout, spacing } from '../../theme';
import { AttentionSection } from './attention-section';
import { DashboardTiles } from './dashboard-tiles';
import { SetupChecklist } from './setup-checklist';

export function HomeScreen() {
  const { name, role, company } = useMembership();
  const canSetUpCompany = usePermission('company.manage');
  const presets = usePeriodPresets();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>(presets.last30Days);
  // Home stays mounted for days, so a preset follows the current date, and the figures reload on focus.
  const period = Object.values(presets).find(({ label }) => label === selectedPeriod.label) ?? selectedPeriod;
  const query = useRouteQuery('listDashboards', { query: { from: period.from, to: period.to } });
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const attention = getVisibleData(query)?.attention;
  return (
    <ScrollScreen>
      <DetailHeader title={company.name} caption={joinDetails(name, ROLE_LABELS[role])} />
      {canSetUpCompany && <SetupChecklist />}
      {attention && <AttentionSection attention={attention} />}
      <View style={[layout.wrappingRow, styles.heading]}>
        <SecondaryText role="heading" variant="titleSmall">
          Dashboards
        </SecondaryText>
        <DateRangeFilter value={period} onChange={setSelectedPeriod} />
      </View>
      <QueryView query={query}>{({ items }) => <DashboardTiles items={items} period={period} />}</QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
