import { isApiError } from '@company-manager/contract';
import type { AppServices } from '../../services/app-services';
import type { Receipt } from './receipt';

const LOOKUP_TIMEOUT_MS = 3000;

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
async function isSaleMissing({ api, commandQueue }: AppServices, saleId: string): Promise<boolean> {
  const commands = await commandQueue.listCommands();
  if (commands.some((command) => command.id === saleId)) {
    return false;
  }
  try {
    await api.callRoute('getStockDoc', { params: { id: saleId } }, { timeoutMs: LOOKUP_TIMEOUT_MS, retryLimit: 0 });
    return false;
  } catch (error) {
    return isApiError(error, 'not_found');
  }
}

/** Returns the receipt of an interrupted checkout, unless its sale was rejected or never reached the queue. */
export async function findUnshownReceipt(services: AppServices, memberId: string): Promise<Receipt | undefined> {
  const receipt = await services.database.getSetting<Receipt>(getSettingKey(memberId));
  if (receipt && (await isSaleMissing(services, receipt.id))) {
    await deleteUnshownReceipt(services, memberId);
    return undefined;
  }
  return receipt;
}
