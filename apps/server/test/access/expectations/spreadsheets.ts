import { importWorkbook } from '../../factories/spreadsheets.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

const OWN_IMPORT_EXPECTATION = {
  otherOwner: 404,
  otherManager: 404,
  employee: 403,
  accountant: 404,
  buildInput: ({ importJob }) => ({ params: { id: importJob.id } }),
};
const OWN_UPLOAD_EXPECTATION = {
  ...OWN_IMPORT_EXPECTATION,
  accountant: 403,
  buildInput: ({ importJob }) => ({
    body: { entity: 'customers', fileKey: importJob.fileKey, columnMapping: { name: 0 } },
  }),
};

function buildExportCase(caller, exportType, status) {
  return { name: `${caller}, ${exportType}`, caller, status, buildInput: () => ({ params: { exportType } }) };
}

export async function createFixtures({ server, owner, branch }) {
  const rows = [
    ['Name', 'Branch'],
    [PRIVATE_MARKER, branch.name],
  ];
  return { importJob: await importWorkbook(server, owner, 'customers', rows, { fileName: PRIVATE_MARKER }) };
}

export const expectations = {
  previewImport: OWN_UPLOAD_EXPECTATION,
  createImport: OWN_UPLOAD_EXPECTATION,
  listImports: { otherOwner: 200, otherManager: 200, employee: 403, accountant: 200 },
  getImport: OWN_IMPORT_EXPECTATION,
  getSkippedRows: OWN_IMPORT_EXPECTATION,
  getImportTemplate: {
    otherOwner: 200,
    otherManager: 200,
    employee: 403,
    accountant: 403,
    buildInput: () => ({ params: { entity: 'products' } }),
  },
  getExport: {
    otherOwner: 404,
    otherManager: 404,
    employee: 403,
    accountant: 200,
    buildInput: ({ branch }) => ({ params: { exportType: 'sales' }, query: { branch: branch.id } }),
    extraCases: [
      buildExportCase('otherManager', 'journal', 403),
      buildExportCase('otherManager', 'audit_log', 403),
      buildExportCase('accountant', 'attendance', 403),
      buildExportCase('employee', 'customers', 403),
    ],
  },
};
