import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { lastDays, type LogDate } from '../../../domain/time';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../shared/components/Button';
import { LanguageProvider } from '../../../shared/components/LanguageProvider';
import { Column, Row } from '../../../shared/components/Layout';
import { Screen } from '../../../shared/components/Screen';
import { ScrollArea } from '../../../shared/components/ScrollArea';
import { SPACE } from '../../../shared/constants/tokens';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { useShareExport } from '../../../shared/hooks/useShareExport';
import { useHasPro, useStores, useToday } from '../../../store/hooks';
import { makePdfs } from '../../export';
import { Cover } from '../components/Cover';
import { DayRecord } from '../components/DayRecord';
import { DayTabs } from '../components/DayTabs';
import { HoldToLeave } from '../components/HoldToLeave';

function SendButton(): ReactElement {
  const { t } = useTranslation();
  const deps = { ...useServices(), query: useStores().query };
  const request = {
    ...lastDays(ROADSIDE_DAYS, useToday()),
    withReports: false,
  };
  const { progress, share } = useShareExport(t('export.shareTitle'));
  return (
    <Button
      icon="send-outline"
      label={t('office.send')}
      busy={progress !== null}
      onPress={() => share(onProgress => makePdfs(deps, request, onProgress))}
    />
  );
}

/**
 * Takes the place of the whole app while an officer has the phone. Like the documents, it is
 * worded in English only. The way out is the driver's, and is in their language.
 */
export function RoadsideScreen(): ReactElement {
  const { roadside } = useStores();
  const pro = useHasPro();
  const [date, setDate] = useState<LogDate | null>(null);
  useHardwareBack(() => setDate(null));
  return (
    <Screen
      scrolls={false}
      footer={
        <Row align="stretch">
          <Column fill>
            <HoldToLeave onHeld={() => roadside.getState().turn(false)} />
          </Column>
          {pro && (
            <LanguageProvider always="en">
              <SendButton />
            </LanguageProvider>
          )}
        </Row>
      }
    >
      <LanguageProvider always="en">
        <DayTabs chosen={date} onChoose={setDate} />
        <ScrollArea key={date} style={styles.content}>
          {date ? <DayRecord date={date} /> : <Cover />}
        </ScrollArea>
      </LanguageProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, padding: SPACE.sm, paddingBottom: SPACE.lg },
});
