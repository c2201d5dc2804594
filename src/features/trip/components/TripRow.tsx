import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { currentVehicle, knownTripAt, namesIn } from '../../../domain/trip';
import { ListCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { useNow, useRecentLog } from '../../../store/hooks';
import { TripSheet } from './TripSheet';

/** The truck and load in one line, which opens the Trip sheet. */
export function TripRow(): ReactElement {
  const { t } = useTranslation();
  const log = useRecentLog();
  const [open, setOpen] = useState(false);
  const names = [
    currentVehicle(log.driver)?.unit,
    ...namesIn(knownTripAt(log, useNow())),
  ].filter(Boolean);
  return (
    <>
      <ListCard>
        <ListRow
          icon="truck-outline"
          title={t('trip.title')}
          detail={names.join(' · ') || t('trip.nothing')}
          onPress={() => setOpen(true)}
        />
      </ListCard>
      {open && <TripSheet onClose={() => setOpen(false)} />}
    </>
  );
}
