import { createBranch } from '../../factories/companies.ts';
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

const anyMember = { otherOwner: 200, otherManager: 200, employee: 200 };
const anyOwner = { otherOwner: 200, otherManager: 403, employee: 403, accountant: 403 };
const onlyOwner = { ...anyOwner, otherOwner: 404 };
const listGroups = { otherOwner: 200, otherManager: 200, employee: 403, accountant: 200 };
const readGroup = { otherOwner: 404, otherManager: 404, employee: 403, accountant: 200 };
const writeGroup = { ...readGroup, accountant: 403 };

const buildGroupInput = ({ branch }) => ({ body: { branchId: branch.id, name: 'New' } });
const buildRenameInput = ({ id }) => ({ params: { id }, body: { name: 'Renamed' } });

export const expectations = {
  getCompany: anyMember,
  updateCompany: { ...anyOwner, buildInput: () => ({ body: { name: 'Renamed' } }) },
  getSetupProgress: anyOwner,

  listBranches: anyMember,
  getBranch: { otherOwner: 404, otherManager: 404, employee: 200, buildInput: ({ branch }) => ({ params: branch }) },
  createBranch: { ...onlyOwner, buildInput: ({ branch }) => ({ body: { name: 'Kiosk', parentId: branch.id } }) },
  updateBranch: { ...onlyOwner, buildInput: ({ branch }) => buildRenameInput(branch) },
  deleteBranch: { ...onlyOwner, buildInput: ({ emptyBranch }) => ({ params: emptyBranch }) },

  listDepartments: listGroups,
  getDepartment: { ...readGroup, buildInput: ({ department }) => ({ params: department }) },
  createDepartment: { ...writeGroup, buildInput: buildGroupInput },
  updateDepartment: { ...writeGroup, buildInput: ({ department }) => buildRenameInput(department) },
  deleteDepartment: { ...writeGroup, buildInput: ({ department }) => ({ params: department }) },

  listPositions: listGroups,
  getPosition: { ...readGroup, buildInput: ({ position }) => ({ params: position }) },
  createPosition: { ...writeGroup, buildInput: buildGroupInput },
  updatePosition: { ...writeGroup, buildInput: ({ position }) => buildRenameInput(position) },
  deletePosition: { ...writeGroup, buildInput: ({ position }) => ({ params: position }) },

  listApiKeys: anyOwner,
  createApiKey: {
    ...onlyOwner,
    buildInput: ({ branch }) => ({ body: { name: 'Shop', role: 'manager', branchIds: [branch.id] } }),
  },
  revokeApiKey: { ...onlyOwner, buildInput: ({ apiKey }) => ({ params: apiKey }) },
};
