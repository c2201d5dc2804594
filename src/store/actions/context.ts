import type { EditContext } from '../../domain/edits/entries';
import type { ProFeature } from '../../domain/entitlement';
import type { Minute } from '../../domain/time';
import type { LogbookKeeper } from '../logbookStore';

export interface ActionDeps {
  keeper: LogbookKeeper;
  now(): Minute;
  hasPro(): boolean;
  /** Throws ProRequired unless the driver has Pro. */
  requirePro(feature: ProFeature): void;
}

export function editContext(now: Minute): EditContext {
  return {
    now,
    newId: () => now.toString(36) + Math.random().toString(36).slice(2, 10),
  };
}
