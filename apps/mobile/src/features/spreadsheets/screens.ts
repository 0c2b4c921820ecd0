import type { ImportEntity } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { ExportScreen } from './export-screen';
import { ImportDetailScreen } from './import-detail-screen';
import { ImportPreviewScreen } from './import-preview-screen';
import { ImportScreen } from './import-screen';
import { SpreadsheetsScreen } from './spreadsheets-screen';

export type SpreadsheetsParamList = {
  Spreadsheets: undefined;
  Import: { entity: ImportEntity };
  ImportPreview: { entity: ImportEntity; fileKey: string; fileName: string };
  ImportDetail: { id: string };
  Export: undefined;
};

export const spreadsheetsFeature: Feature<SpreadsheetsParamList> = {
  screens: {
    Spreadsheets: { title: 'Import and export', component: SpreadsheetsScreen },
    Import: { title: 'Import', component: ImportScreen },
    ImportPreview: { title: 'Preview', component: ImportPreviewScreen },
    ImportDetail: { title: 'Import', component: ImportDetailScreen },
    Export: { title: 'Export', component: ExportScreen },
  },
  menuItems: [
    {
      group: 'Company',
      title: 'Import and export',
      icon: 'file-excel-outline',
      permission: 'spreadsheets.use',
      openScreen: (navigation) => navigation.navigate('Spreadsheets'),
    },
  ],
};
