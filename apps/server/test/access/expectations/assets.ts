import { buildAllocationInput, buildAssetInput, createAllocatedAsset, createAsset } from '../../factories/assets.ts';
import { inviteMember } from '../../factories/companies.ts';
import { ALLOWED, buildManagerCase, FOR_ANY_ROLE, FOR_MANAGERS } from '../cases.ts';
import { PRIVATE_MARKER } from '../scenario.ts';

export async function createFixtures({ owner, branch, otherBranch, members }) {
  const asset = await createAsset(owner, { name: PRIVATE_MARKER, category: PRIVATE_MARKER, branchId: branch.id });
  return {
    asset,
    member: await inviteMember(owner, { name: PRIVATE_MARKER, branchIds: [branch.id] }),
    usage: await owner.callRoute('createAssetUsage', { params: asset, body: { note: PRIVATE_MARKER } }),
    shared: {
      otherAsset: await createAsset(owner, { branchId: otherBranch.id }),
      heldAsset: await createAllocatedAsset(owner, members.otherManager),
    },
  };
}

const buildInput = ({ asset }) => ({ params: asset });
const readable = { ...FOR_ANY_ROLE, buildInput };
const managed = { ...FOR_MANAGERS, buildInput };

export const expectations = {
  listAssets: {
    ...ALLOWED,
    extraCases: [buildManagerCase('branch out of scope', 404, ({ branch }) => ({ query: { branch: branch.id } }))],
  },
  listAssetCategories: ALLOWED,
  getAsset: readable,
  listAssetAllocations: readable,
  listAssetUsages: readable,
  createAsset: { ...managed, buildInput: ({ branch }) => ({ body: buildAssetInput({ branchId: branch.id }) }) },
  updateAsset: {
    ...managed,
    buildInput: ({ asset }) => ({ params: asset, body: {} }),
    extraCases: [
      buildManagerCase('branchId out of scope', 404, ({ otherAsset, branch }) => ({
        params: otherAsset,
        body: { branchId: branch.id },
      })),
      buildManagerCase('null branchId', 403, ({ otherAsset }) => ({ params: otherAsset, body: { branchId: null } })),
      buildManagerCase('held asset out of scope', 403, ({ heldAsset }) => ({ params: heldAsset, body: {} })),
    ],
  },
  createAssetUsage: {
    ...managed,
    employee: 404,
    buildInput: ({ asset }) => ({ params: asset, body: { note: 'Delivery', hours: 2 } }),
    extraCases: [
      buildManagerCase('memberId out of scope', 404, ({ otherAsset, member }) => ({
        params: otherAsset,
        body: { note: 'Delivery', memberId: member.id },
      })),
    ],
  },
  deleteAssetUsage: { ...managed, buildInput: ({ usage }) => ({ params: usage }) },
  allocateAsset: {
    ...managed,
    buildInput: ({ asset, member }) => buildAllocationInput(asset, member),
    extraCases: [
      buildManagerCase('member out of scope', 404, ({ otherAsset, member }) =>
        buildAllocationInput(otherAsset, member),
      ),
      buildManagerCase('branch out of scope', 404, ({ otherAsset, branch }) =>
        buildAllocationInput(otherAsset, branch, 'branch'),
      ),
    ],
  },
  returnAsset: managed,
  startAssetMaintenance: managed,
  retireAsset: managed,
};
