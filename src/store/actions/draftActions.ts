import { Databases } from '../storage/databases';

export type DraftName = 'setup' | 'fillIn' | 'plan';

/** What is typed into a long form, kept so that closing the app loses none of it. A form works without, so neither fails. */
export interface DraftActions {
  loadDraft(name: DraftName): Promise<object | null>;
  keepDraft(name: DraftName, draft: object | null): Promise<void>;
}

export function createDraftActions(databases: Databases): DraftActions {
  return {
    loadDraft: async name =>
      (await databases.read(`draft/${name}`).catch(() => null)) ?? null,
    keepDraft: (name, draft) =>
      databases.write(`draft/${name}`, draft && { ...draft }).catch(() => {}),
  };
}
