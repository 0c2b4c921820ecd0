import { listExportTypes, type ExportFilters, type ExportType } from '@company-manager/contract';
import { useLayoutEffect, useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { useMembership } from '../../api/session-hooks';
import { IconButton } from '../../components/button';
import { useToast } from '../../components/toast';
import { useExclusiveAction } from '../../components/use-exclusive-action';
import { useAppNavigation } from '../../navigation/hooks';
import { useIsOnline } from '../../offline/hooks';
import { MIN_TOUCH_SIZE, useAppTheme } from '../../theme';
import { useShareExport } from './queries';

function ExportButton({ exportType, getFilters }: { exportType: ExportType; getFilters: () => ExportFilters }) {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const shareExport = useShareExport();
  const { isRunning, runExclusively } = useExclusiveAction();

  function handlePress() {
    if (isOnline) {
      runExclusively(() =>
        shareExport(exportType, getFilters()).catch((error: unknown) => showToast(getErrorMessage(error))),
      );
    } else {
      showToast('Exporting needs a connection.');
    }
  }

  return isRunning ? (
    <ActivityIndicator aria-label="Exporting" color={colors.onHeader} style={{ width: MIN_TOUCH_SIZE }} />
  ) : (
    <IconButton
      label="Export to Excel"
      icon="export-variant"
      color={isOnline ? colors.onHeader : colors.onHeaderVariant}
      onPress={handlePress}
    />
  );
}

/** Adds an Export button to the screen's header, if the viewer may export `exportType`. */
export function useExportButton(exportType: ExportType, filters: ExportFilters = {}): void {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const canExport = listExportTypes(membership, membership.company).includes(exportType);
  // `filters` is a new object on each render, which must not render the header again.
  const filtersRef = useRef(filters);
  useLayoutEffect(() => {
    filtersRef.current = filters;
  });
  useLayoutEffect(() => {
    const renderButton = () => <ExportButton exportType={exportType} getFilters={() => filtersRef.current} />;
    navigation.setOptions({ headerRight: canExport ? renderButton : undefined });
  }, [navigation, exportType, canExport]);
}
