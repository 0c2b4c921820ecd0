import { isApiError } from '@company-manager/contract';
import type { AppServices } from '../../services/app-services';
import type { Receipt } from './receipt';

const LOOKUP_TIMEOUT_MS = 3000;

export interface UnshownReceipt {
  receipt: Receipt;
  /** False if the sale is not in the queue, and the server could not be asked whether it has the sale. */
  isConfirmed: boolean;
}

function getSettingKey(memberId: string): string {
  return `unshownReceipt:${memberId}`;
}

/** Stores the receipt of a sale that is about to be submitted, in case the app is terminated before it is shown. */
export function saveUnshownReceipt({ database }: AppServices, memberId: string, receipt: Receipt): Promise<void> {
  return database.setSetting(getSettingKey(memberId), receipt);
}

export function deleteUnshownReceipt({ database }: AppServices, memberId: string): Promise<void> {
  return database.deleteSetting(getSettingKey(memberId));
}

/** Reads the queue before the server, so that a sale that is delivered in between is still found. */
async function getSaleState(
  { api, commandQueue }: AppServices,
  saleId: string,
): Promise<'stored' | 'missing' | 'unknown'> {
  const commands = await commandQueue.listCommands();
  if (commands.some((command) => command.id === saleId)) {
    return 'stored';
  }
  try {
    await api.callRoute('getStockDoc', { params: { id: saleId } }, { timeoutMs: LOOKUP_TIMEOUT_MS, retryLimit: 0 });
    return 'stored';
  } catch (error) {
    return isApiError(error, 'not_found') ? 'missing' : 'unknown';
  }
}

/** Returns the receipt of an interrupted checkout, unless its sale was rejected or never reached the queue. */
export async function findUnshownReceipt(services: AppServices, memberId: string): Promise<UnshownReceipt | undefined> {
  const receipt = await services.database.getSetting<Receipt>(getSettingKey(memberId));
  if (!receipt) {
    return undefined;
  }
  const saleState = await getSaleState(services, receipt.id);
  if (saleState === 'missing') {
    await deleteUnshownReceipt(services, memberId);
    return undefined;
  }
  return { receipt, isConfirmed: saleState === 'stored' };
}
