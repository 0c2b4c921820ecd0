import { IMPORT_ENTITIES } from '@company-manager/contract';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { DetailHeader } from '../../components/detail-screen';
import { ListRow } from '../../components/rows';
import { ScrollScreen } from '../../components/scroll-screen';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/context';
import { shareDownload, uploadFile } from '../../services/file-transfers';
import { IMPORT_GUIDES } from './import-text';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { entity } = route.params;
  const navigation = useAppNavigation();
  const services = useServices();
  const { requiredColumns, matchingRule } = IMPORT_GUIDES[entity];

  async function pickAndUploadFile() {
    const file = await services.adapters.files.pickFile('xlsx');
    if (file) {
      const fileKey = await uploadFile(services, file, 'import');
      navigation.navigate('ImportPreview', { entity, fileKey, fileName: file.name });
    }
  }

  async function shareTemplate() {
    await shareDownload(services, await services.api.callRoute('getImportTemplate', { params: { entity } }));
  }

  return (
    <>
      <ScrollScreen>
        <DetailHeader title={IMPORT_ENTITIES[entity].label} caption="You see a preview before anything is saved." />
        <ListRow
          icon="file-excel-outline"
          title="Your own workbook"
          subtitle="The first sheet of an .xlsx file, with up to 5,000 rows and 10 MB."
        />
        <ListRow
          icon="table-column"
          title="Columns it needs"
          subtitle={`${requiredColumns}. The template lists the optional ones.`}
        />
        <ListRow icon="sync" title="Existing records" subtitle={matchingRule} />
      </ScrollScreen>
      <BottomBar>
        <ActionButton label="Get the template" variant="text" onPress={shareTemplate} />
        <ActionButton label="Choose file" onPress={pickAndUploadFile} />
      </BottomBar>
    </>
  );
}
