import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { namesIn, tripAt } from '../../../domain/trip';
import type { Notice } from '../../../shared/components/Banner';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useActions, useNow, useRecentLog } from '../../../store/hooks';
import { TripSheet } from '../components/TripSheet';

/** Asks whether a load from before a long stop is still on the truck. */
export function useOldLoad(): { notice: Notice | null; sheet?: ReactNode } {
  const { t } = useTranslation();
  const { attempt } = useSingleAttempt();
  const { settleOldLoad } = useActions();
  const announce = useAnnounceChange();
  const trip = tripAt(useRecentLog(), useNow());
  const [changing, setChanging] = useState(false);
  const sheet = changing && <TripSheet onClose={() => setChanging(false)} />;
  if (!trip?.change.inDoubt) {
    return { notice: null, sheet };
  }
  const answer = (stillOn: boolean): Promise<boolean> =>
    attempt(async () => {
      announce(t('trip.saved'), await settleOldLoad(trip.from, stillOn));
      setChanging(!stillOn);
    });
  return {
    sheet,
    notice: {
      icon: 'truck-outline',
      tone: 'warning',
      message: t('trip.stillOn', { load: namesIn(trip.change).join(' · ') }),
      otherAction: { label: t('common.no'), onPress: () => answer(false) },
      action: { label: t('common.yes'), onPress: () => answer(true) },
    },
  };
}
