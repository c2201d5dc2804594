import { signatureSchema } from '../../domain/signature';
import type { LogbookKeeper } from '../logbookStore';
import type { SignatureKey, StoredRecord } from '../storage/records';

/** Stores the driver's own signature under each key, and remembers it as their last. */
export function driverSignatureRecords(
  keeper: LogbookKeeper,
  keys: SignatureKey[],
  signature: string,
): StoredRecord[] {
  const value = signatureSchema.parse(signature);
  const { preferences } = keeper.store.getState();
  return [
    ...keys.map(key => ({ key, value })),
    {
      key: 'preferences',
      value: { ...preferences, lastSignature: keys.at(-1) },
    },
  ];
}
