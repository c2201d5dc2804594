import { useEffect, useState } from 'react';
import type { DraftName } from '../../store/actions/draftActions';
import { useActions } from '../../store/hooks';

/** The draft that was kept under `name`: null if there is none, and undefined until that is known. */
export function useDraft<Draft>(name: DraftName): Draft | null | undefined {
  const { loadDraft } = useActions();
  const [draft, setDraft] = useState<object | null>();
  useEffect(() => {
    void loadDraft(name).then(setDraft);
  }, [loadDraft, name]);
  return draft as Draft | null | undefined;
}
