import type { Contact, PosUnit, Product } from '@company-manager/contract';
import type { ApiClient } from '../api-client.ts';
import {
  ACCOUNTANT,
  BRANCHES,
  DEMO_OWNER_EMAIL,
  GIFT_BOX,
  GIFT_BOX_COMPONENT_SKUS,
  PRODUCTS,
  type BranchData,
  type PersonData,
} from './demo-data.ts';

type SignIn = (email: string) => Promise<ApiClient>;

export interface DemoShop {
  data: BranchData;
  pos: PosUnit;
  seller: { memberId: string; client: ApiClient };
  supplier: Contact;
  customers: Contact[];
  assetId: string;
}

export interface DemoCompany {
  owner: ApiClient;
  purchasedProducts: Product[];
  giftBox: Product;
  shops: DemoShop[];
}

async function addPerson(
  owner: ApiClient,
  signIn: SignIn,
  body: PersonData & { branchIds?: string[]; departmentId?: string },
): Promise<DemoShop['seller']> {
  const { id: memberId } = await owner.callRoute('inviteMember', { body });
  const client = await signIn(body.email);
  await client.callRoute('acceptInvitation', { params: { memberId } });
  return { memberId, client };
}

async function createShop(
  owner: ApiClient,
  signIn: SignIn,
  data: BranchData,
  { parentId, startDate }: { parentId?: string; startDate: string },
): Promise<DemoShop> {
  const { id: branchId } = await owner.callRoute('createBranch', { body: { name: data.name, parentId } });
  const { id: departmentId } = await owner.callRoute('createDepartment', { body: { branchId, name: 'Sales' } });
  await owner.callRoute('createPosition', { body: { branchId, name: data.seller.position } });
  const seller = await addPerson(owner, signIn, { ...data.seller, branchIds: [branchId], departmentId });
  await seller.client.callRoute('setLocationConsent', { body: { locationConsent: true } });

  const asset = await owner.callRoute('createAsset', { body: { ...data.asset, branchId, purchaseDate: startDate } });
  await owner.callRoute('allocateAsset', {
    params: asset,
    body: { allocatedToType: 'member', allocatedToId: seller.memberId },
  });
  return {
    data,
    seller,
    assetId: asset.id,
    pos: await owner.callRoute('createPosUnit', {
      body: { branchId, name: data.posName, memberIds: [seller.memberId] },
    }),
    supplier: await owner.callRoute('createContact', { body: { type: 'supplier', name: data.supplierName } }),
    customers: await Promise.all(
      data.customerNames.map((name) =>
        owner.callRoute('createContact', { body: { type: 'customer', name, branchId } }),
      ),
    ),
  };
}

/** Creates the company with its branches, people, contacts, assets and catalogue. */
export async function createOrganisation(signIn: SignIn, startDate: string, timeZone: string): Promise<DemoCompany> {
  const owner = await signIn(DEMO_OWNER_EMAIL);
  await owner.callRoute('createCompany', {
    body: {
      name: 'Demo Coffee Traders',
      currency: 'EUR',
      fiscalStart: `${startDate.slice(0, 7)}-01`,
      timeZone,
      ownerName: 'Olivia Hart',
    },
  });
  await owner.callRoute('updateCompany', { body: { pricesIncludeTax: true, maxSellerDiscountPercent: 10 } });
  await owner.callRoute('setFinancialMode', { body: { financialMode: true } });
  await addPerson(owner, signIn, ACCOUNTANT);
  await owner.callRoute('createAsset', {
    body: {
      tag: 'TAB-01',
      name: 'Spare tablet',
      category: 'Electronics',
      purchaseCostMinor: 42_000,
      purchaseDate: startDate,
    },
  });

  const purchasedProducts = await Promise.all(PRODUCTS.map((body) => owner.callRoute('createProduct', { body })));
  const giftBox = await owner.callRoute('createProduct', { body: GIFT_BOX });
  const components = purchasedProducts.filter((product) => GIFT_BOX_COMPONENT_SKUS.includes(product.sku));
  await owner.callRoute('setBom', {
    params: giftBox,
    body: { lines: components.map((component) => ({ componentId: component.id, qty: 1 })) },
  });

  const shops: DemoShop[] = [];
  for (const data of BRANCHES) {
    const parentId = shops.find((shop) => shop.data.name === data.parentName)?.pos.branchId;
    shops.push(await createShop(owner, signIn, data, { parentId, startDate }));
  }
  return { owner, purchasedProducts, giftBox, shops };
}
