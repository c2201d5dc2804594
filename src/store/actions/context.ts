import type { EditContext } from '../../domain/edits/entries';
import type { Minute } from '../../domain/time';
import type { LogbookKeeper } from '../logbookStore';

export interface ActionDeps {
  keeper: LogbookKeeper;
  now(): Minute;
  hasPro(at?: Minute): boolean;
}

export function editContext(now: Minute): EditContext {
  return {
    now,
    newId: () => now.toString(36) + Math.random().toString(36).slice(2, 10),
  };
}
