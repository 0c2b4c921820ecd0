import { createBranch } from '../../factories/companies.ts';
import { ALLOWED, ALLOWED_FOR_OWNERS, FOR_MANAGERS, FOR_MANAGERS_AND_ACCOUNTANTS } from '../cases.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

export async function createFixtures({ owner, branch }) {
  const body = { branchId: branch.id, name: PRIVATE_MARKER };
  return {
    emptyBranch: await createBranch(owner, { name: PRIVATE_MARKER }),
    department: await owner.callRoute('createDepartment', { body }),
    position: await owner.callRoute('createPosition', { body }),
    apiKey: await owner.callRoute('createApiKey', { body: { name: PRIVATE_MARKER, role: 'accountant' } }),
  };
}

const FOR_OWNERS = { ...ALLOWED_FOR_OWNERS, otherOwner: 404 };
const GROUP_LIST = { ...ALLOWED, employee: 403 };

const buildGroupInput = ({ branch }) => ({ body: { branchId: branch.id, name: 'New' } });
const buildRenameInput = ({ id }) => ({ params: { id }, body: { name: 'Renamed' } });

export const expectations = {
  getCompany: ALLOWED,
  updateCompany: { ...ALLOWED_FOR_OWNERS, buildInput: () => ({ body: { name: 'Renamed' } }) },
  getSetupProgress: ALLOWED_FOR_OWNERS,

  listBranches: ALLOWED,
  getBranch: { otherOwner: 404, otherManager: 404, employee: 200, buildInput: ({ branch }) => ({ params: branch }) },
  createBranch: { ...FOR_OWNERS, buildInput: ({ branch }) => ({ body: { name: 'Kiosk', parentId: branch.id } }) },
  updateBranch: { ...FOR_OWNERS, buildInput: ({ branch }) => buildRenameInput(branch) },
  deleteBranch: { ...FOR_OWNERS, buildInput: ({ emptyBranch }) => ({ params: emptyBranch }) },

  listDepartments: GROUP_LIST,
  getDepartment: { ...FOR_MANAGERS_AND_ACCOUNTANTS, buildInput: ({ department }) => ({ params: department }) },
  createDepartment: { ...FOR_MANAGERS, buildInput: buildGroupInput },
  updateDepartment: { ...FOR_MANAGERS, buildInput: ({ department }) => buildRenameInput(department) },
  deleteDepartment: { ...FOR_MANAGERS, buildInput: ({ department }) => ({ params: department }) },

  listPositions: GROUP_LIST,
  getPosition: { ...FOR_MANAGERS_AND_ACCOUNTANTS, buildInput: ({ position }) => ({ params: position }) },
  createPosition: { ...FOR_MANAGERS, buildInput: buildGroupInput },
  updatePosition: { ...FOR_MANAGERS, buildInput: ({ position }) => buildRenameInput(position) },
  deletePosition: { ...FOR_MANAGERS, buildInput: ({ position }) => ({ params: position }) },

  listApiKeys: ALLOWED_FOR_OWNERS,
  createApiKey: {
    ...FOR_OWNERS,
    buildInput: ({ branch }) => ({ body: { name: 'Shop', role: 'manager', branchIds: [branch.id] } }),
  },
  revokeApiKey: { ...FOR_OWNERS, buildInput: ({ apiKey }) => ({ params: apiKey }) },
};
