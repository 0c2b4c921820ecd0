// A fictional coffee roaster. Prices include tax.
import type { Role } from '@company-manager/domain';

export const DEMO_OWNER_EMAIL = 'owner@demo.example';

export const PRODUCTS = [
  { sku: 'ESP-1K', name: 'Espresso blend', unit: 'kg', basePriceMinor: 2890, costMinor: 1150, taxRatePercent: 7 },
  { sku: 'HSE-1K', name: 'House filter blend', unit: 'kg', basePriceMinor: 2490, costMinor: 980, taxRatePercent: 7 },
  { sku: 'ETH-250', name: 'Ethiopia Guji 250 g', unit: 'bag', basePriceMinor: 1250, costMinor: 520, taxRatePercent: 7 },
  {
    sku: 'COL-250',
    name: 'Colombia Huila 250 g',
    unit: 'bag',
    basePriceMinor: 1090,
    costMinor: 440,
    taxRatePercent: 7,
  },
  { sku: 'TEA-100', name: 'Assam tea 100 g', unit: 'tin', basePriceMinor: 790, costMinor: 290, taxRatePercent: 7 },
  { sku: 'MUG-01', name: 'Stoneware mug', unit: 'piece', basePriceMinor: 1400, costMinor: 540, taxRatePercent: 19 },
  { sku: 'FLT-100', name: 'Paper filters', unit: 'box', basePriceMinor: 450, costMinor: 160, taxRatePercent: 19 },
  { sku: 'PRS-08', name: 'French press', unit: 'piece', basePriceMinor: 3490, costMinor: 1480, taxRatePercent: 19 },
  { sku: 'GRD-02', name: 'Hand grinder', unit: 'piece', basePriceMinor: 6900, costMinor: 3100, taxRatePercent: 19 },
];

export const GIFT_BOX = {
  sku: 'GIFT-01',
  name: 'Gift box',
  unit: 'piece',
  basePriceMinor: 3200,
  taxRatePercent: 19,
  isManufactured: true,
};
export const GIFT_BOX_COMPONENT_SKUS = ['ETH-250', 'MUG-01'];

export interface PersonData {
  name: string;
  email: string;
  role: Role;
  position: string;
}

export interface BranchData {
  name: string;
  parentName?: string;
  posName: string;
  supplierName: string;
  customerNames: string[];
  seller: PersonData;
  /** The seller travels once a day around a circle with this centre and radius, in degrees. */
  route: { lat: number; lng: number; radius: number };
  asset: { tag: string; name: string; category: string; purchaseCostMinor: number };
}

export const BRANCHES: BranchData[] = [
  {
    name: 'Harbour',
    posName: 'Harbour shop',
    supplierName: 'Highland Importers',
    customerNames: ['Café Luna', 'Pier Seven Hotel', 'Anchor Bakery', 'Ferry Kiosk'],
    seller: { name: 'Marek Novak', email: 'manager@demo.example', role: 'manager', position: 'Branch manager' },
    route: { lat: 53.546, lng: 9.969, radius: 0 },
    asset: { tag: 'RST-01', name: 'Drum roaster', category: 'Machinery', purchaseCostMinor: 1_850_000 },
  },
  {
    name: 'Old Town',
    posName: 'Old Town shop',
    supplierName: 'Northern Wholesale',
    customerNames: ['Theatre Bar', 'Bistro Amélie', 'Corner Books', 'Linden Dental'],
    seller: { name: 'Elif Demir', email: 'employee@demo.example', role: 'employee', position: 'Shop assistant' },
    route: { lat: 53.55, lng: 9.997, radius: 0 },
    asset: { tag: 'ESP-01', name: 'Espresso machine', category: 'Shop equipment', purchaseCostMinor: 720_000 },
  },
  {
    name: 'Riverside',
    parentName: 'Harbour',
    posName: 'Delivery van',
    supplierName: 'Andes Cooperative',
    customerNames: ['Mill Street Deli', 'Rowing Club', 'Willow Guest House', 'Market Canteen'],
    seller: { name: 'Sam Okafor', email: 'agent@demo.example', role: 'agent', position: 'Van sales' },
    route: { lat: 53.57, lng: 10.03, radius: 0.025 },
    asset: { tag: 'VAN-01', name: 'Electric van', category: 'Vehicles', purchaseCostMinor: 3_400_000 },
  },
];

export const ACCOUNTANT: PersonData = {
  name: 'Ada Lindqvist',
  email: 'accountant@demo.example',
  role: 'accountant',
  position: 'Bookkeeper',
};
