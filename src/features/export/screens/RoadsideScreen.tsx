import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Html } from '../../../documents/html';
import { logPage } from '../../../documents/logPage';
import { officerPage } from '../../../documents/officerPage';
import { openingPage } from '../../../documents/openingPage';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { addDays } from '../../../domain/time';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { useFeedback, useToday } from '../../../store/hooks';
import type { LogRange } from '../../../store/queries/dayQueries';
import { HoldToLeave } from '../components/HoldToLeave';
import { LogPreview } from '../components/LogPreview';

function forTheOfficer({ pages, priorHours, notLogged }: LogRange): Html[] {
  const { letterhead, date } = pages.at(-1)?.page ?? notLogged.at(-1)!;
  return [
    officerPage(letterhead, addDays(date, 1 - ROADSIDE_DAYS), date),
    ...pages.map(logPage).reverse(),
    ...openingPage(priorHours, notLogged),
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
