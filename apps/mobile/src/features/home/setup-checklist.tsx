import type { SetupProgress } from '@company-manager/contract';
import { useRouteQuery } from '../../api/hooks';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useAppNavigation } from '../../navigation/hooks';
import type { AppNavigation } from '../../navigation/types';

const SETUP_STEPS: {
  key: keyof SetupProgress;
  title: string;
  hint: string;
  openScreen: (navigation: AppNavigation) => void;
}[] = [
  {
    key: 'hasBranch',
    title: 'Add a branch',
    hint: 'A shop, depot or region',
    openScreen: (navigation) => navigation.navigate('BranchForm'),
  },
  {
    key: 'hasProduct',
    title: 'Add products',
    hint: 'What you sell, with its price',
    openScreen: (navigation) => navigation.navigate('ProductList'),
  },
  {
    key: 'hasPos',
    title: 'Add a point of sale',
    hint: 'A till or a van',
    openScreen: (navigation) => navigation.navigate('PosForm'),
  },
  {
    key: 'hasStock',
    title: 'Receive stock',
    hint: 'What you have on hand today',
    openScreen: (navigation) => navigation.navigate('StockDocForm', { type: 'adjustment', isOpening: true }),
  },
  {
    key: 'hasSale',
    title: 'Make your first sale',
    hint: 'It takes three taps',
    openScreen: (navigation) => navigation.navigate('Tabs', { screen: 'SellTab' }),
  },
];

export function SetupChecklist() {
  const navigation = useAppNavigation();
  const { data: progress } = useRouteQuery('getSetupProgress', {});
  if (!progress || progress.hasSale) {
    return null;
  }
  const completedStepCount = SETUP_STEPS.filter((step) => progress[step.key]).length;
  return (
    <Section title={`Get ready to sell · ${completedStepCount} of ${SETUP_STEPS.length} done`}>
      {SETUP_STEPS.map(({ key, title, hint, openScreen }) => (
        <ListRow
          key={key}
          icon={progress[key] ? 'check-circle' : 'circle-outline'}
          title={title}
          subtitle={progress[key] ? 'Done' : hint}
          onPress={progress[key] ? undefined : () => openScreen(navigation)}
        />
      ))}
    </Section>
  );
}
