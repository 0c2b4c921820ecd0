import { useEffect, useState, type PropsWithChildren } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { LoadingState } from '../components/states';
import type { DeviceAdapters } from '../device/adapters';
import { getAppServices, type AppServices } from './app-services';
import { startClockSchedule } from './clock/clock-schedule';
import { ServicesContext } from './context';

export function ServicesProvider({ adapters, children }: PropsWithChildren<{ adapters: DeviceAdapters }>) {
  const [services, setServices] = useState<AppServices>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    getAppServices(adapters).then(setServices, showBoundary);
  }, [adapters, showBoundary]);
  useEffect(() => services?.synchroniser.startSchedule(), [services]);
  useEffect(() => services && startClockSchedule(services), [services]);

  return services ? <ServicesContext value={services}>{children}</ServicesContext> : <LoadingState />;
}
