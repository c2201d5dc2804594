import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DaySheet } from '../../../domain/day/daySheet';
import { STATUSES } from '../../../domain/records';
import { formatDuration } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card, Fact } from '../../../shared/components/Card';
import { DayGraph } from '../../../shared/components/DayGraph';
import { DayNotes } from '../../../shared/components/DayNotes';
import { DaySum } from '../../../shared/components/DaySum';
import { Column, Row } from '../../../shared/components/Layout';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { useChangeDay } from '../../../shared/hooks/useDay';
import { describeViolation } from '../../../shared/utils/describeViolation';
import { formatNumber } from '../../../shared/utils/formatNumber';

export function DaySummary({ sheet }: { sheet: DaySheet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeDay = useChangeDay();
  const { details, date } = sheet;
  return (
    <>
      <Card>
        <DayGraph sheet={sheet} />
        <Row gap="none">
          {STATUSES.map(line => (
            <Column key={line} accessible fill>
              <AppText
                variant="caption"
                color={DUTY_LOOK[line].color}
                room="tight"
                centered
              >
                {t(`timeline.columns.${line}`)}
              </AppText>
              <AppText variant="title" room="tight" centered>
                {formatDuration(sheet.totals[line])}
              </AppText>
            </Column>
          ))}
        </Row>
        <DaySum sheet={sheet} />
      </Card>
      <DayNotes sheet={sheet} />
      {sheet.violations.map(violation => (
        <Banner
          key={violation.rule + violation.from}
          icon="alert-octagon"
          tone="danger"
          message={describeViolation(violation, sheet.letterhead.homeTz, t)}
        />
      ))}
      <Card>
        <Row align="flex-start">
          <Fact
            fill
            label={t('details.miles')}
            value={
              details.miles === undefined ? '' : formatNumber(details.miles)
            }
          />
          <Fact fill label={t('details.coDriver')} value={details.coDriver} />
        </Row>
        <Row align="flex-start">
          <Fact fill label={t('details.trucks')} value={details.trucks} />
          <Fact fill label={t('details.trailers')} value={details.trailers} />
        </Row>
        <Fact label={t('details.shippingDocs')} value={details.shippingDocs} />
        <Button
          kind="secondary"
          icon="pencil-outline"
          label={t('certify.editDetails')}
          onPress={() =>
            changeDay(sheet, () => navigation.navigate('DayDetails', { date }))
          }
        />
      </Card>
    </>
  );
}
