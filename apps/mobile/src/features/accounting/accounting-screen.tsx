import { ScrollScreen } from '../../components/detail-screen';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { useAppNavigation } from '../../navigation/hooks';

export function AccountingScreen() {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen>
      <Section title="Books">
        <ListRow icon="book-open-outline" title="Journal" onPress={() => navigation.navigate('Journal')} />
      </Section>
      <Section title="Reports">
        <ListRow icon="scale-balance" title="Trial Balance" onPress={() => navigation.navigate('TrialBalance')} />
      </Section>
    </ScrollScreen>
  );
}
