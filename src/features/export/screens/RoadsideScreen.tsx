import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignedSheet } from '../../../domain/day/daySheet';
import { ROADSIDE_DAYS } from '../../../domain/hours/limits';
import { addDays } from '../../../domain/time';
import { Screen } from '../../../shared/components/Screen';
import type { Html } from '../../../shared/documents/html';
import { logPage } from '../../../shared/documents/logPage';
import { officerPage } from '../../../shared/documents/officerPage';
import type { RouteProps } from '../../../shared/types/navigation';
import { useFeedback, useToday } from '../../../store/hooks';
import { HoldToLeave } from '../components/HoldToLeave';
import { LogPreview } from '../components/LogPreview';

function forTheOfficer(sheets: SignedSheet[]): Html[] {
  const { letterhead, date } = sheets.at(-1)!.sheet;
  return [
    officerPage(letterhead, sheets[0]!.sheet.date, date),
    ...sheets.map(logPage).reverse(),
  ];
}

export function RoadsideScreen({
  navigation,
}: RouteProps<'Roadside'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const hideToast = useFeedback(state => state.hideToast);
  const held = useRef(false);
  // An Undo left on screen would let the officer's thumb change the log.
  useEffect(hideToast, [hideToast]);
  usePreventRemove(
    true,
    ({ data }) => held.current && navigation.dispatch(data.action),
  );

  function leave(): void {
    held.current = true;
    navigation.goBack();
  }

  return (
    <Screen
      title={t('roadside.title')}
      subtitle={t('roadside.subtitle')}
      onBack={null}
      scrolls={false}
      footer={<HoldToLeave onHeld={leave} />}
    >
      <LogPreview
        first={addDays(today, 1 - ROADSIDE_DAYS)}
        last={today}
        arrange={forTheOfficer}
      />
    </Screen>
  );
}
