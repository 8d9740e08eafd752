import type { Receipt } from '@certame/contract';

import type { RepositoryDependencies } from '../repositoryDependencies';
import { openSyncedRecords, type Uploader } from '../sync/syncedRecords';

type ReceiptQueue = {
  uploader: Uploader;
  /** Resolves to the receipt's id in the upload queue. */
  addReceipt: (receipt: Receipt) => Promise<string>;
  /** False if the server refused the receipt, or if another user of this device obtained it. */
  canUploadAutomatically: (receipt: Receipt) => Promise<boolean>;
};

export async function openReceiptQueue(
  { userId, storage, deviceStorage, crypto }: RepositoryDependencies,
  sendReceipt: (receipt: Receipt) => Promise<void>,
): Promise<ReceiptQueue> {
  // The store account belongs to the device, so it reports one user's purchase to the next user.
  const ownerStorage = deviceStorage.createScope('receiptOwners');
  const { uploader, editRecord } = await openSyncedRecords<Receipt>({
    storage: storage.createScope('receipts'),
    async sendRecord(receipt) {
      await sendReceipt(receipt);
      return receipt;
    },
  });
  const computeReceiptId = ({ store, token }: Receipt) => crypto.computeSha256(`${store}:${token}`);

  return {
    uploader,
    async addReceipt(receipt) {
      const receiptId = await computeReceiptId(receipt);
      // A copy, so that a receipt already sent is queued again: a renewal keeps its token.
      await editRecord(receiptId, () => ({ ...receipt }));
      await ownerStorage.writeJson(receiptId, userId);
      return receiptId;
    },
    async canUploadAutomatically(receipt) {
      const receiptId = await computeReceiptId(receipt);
      const ownerId = (await ownerStorage.readJson<string>(receiptId)) ?? userId;
      const { rejections } = uploader.queueState.getState();
      return ownerId === userId && !rejections.some(({ id }) => id === receiptId);
    },
  };
}
