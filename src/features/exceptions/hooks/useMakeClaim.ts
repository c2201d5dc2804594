import { useTranslation } from 'react-i18next';
import type { Claim, DutyEntry } from '../../../domain/records';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useActions } from '../../../store/hooks';

export function useMakeClaim(): (
  entry: DutyEntry,
  claim: Claim,
) => Promise<void> {
  const { t } = useTranslation();
  const announce = useAnnounceChange();
  const { makeClaim } = useActions();
  return async (entry, claim) =>
    announce(
      t('claims.made', { name: t(`claims.names.${claim.kind}`) }),
      await makeClaim(entry, claim),
    );
}
