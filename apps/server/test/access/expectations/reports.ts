import { createPos, createProduct, postPurchase } from '../../factories/trade.ts';

export async function createFixtures({ owner, branch }) {
  const pos = await createPos(owner, { branchId: branch.id });
  const purchase = await postPurchase(owner, { pos, product: await createProduct(owner), qty: 5 });
  const { accounts } = await owner.callRoute('getTrialBalance');
  return { purchase, account: accounts[0] };
}

export const expectations = {
  getTrialBalance: {
    otherOwner: 200,
    otherManager: 403,
    employee: 403,
    accountant: 200,
    extraCases: [
      {
        name: 'branch of another company',
        caller: 'otherOwner',
        status: 404,
        buildInput: ({ branch }) => ({ query: { branch: branch.id } }),
      },
    ],
  },
  setFinancialMode: {
    otherOwner: 200,
    otherManager: 403,
    employee: 403,
    accountant: 403,
    buildInput: () => ({ body: { financialMode: true } }),
  },
};
