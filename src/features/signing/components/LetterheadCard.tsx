import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { carrierName, licenseOf } from '../../../documents/wording';
import { homeTerminalOf } from '../../../domain/day/letterhead';
import { figuresOf } from '../../../domain/hours/ruleBooks';
import { unique } from '../../../domain/lists';
import type { Letterhead } from '../../../domain/records';
import { Note } from '../../../shared/components/AppText';
import { Card, Fact } from '../../../shared/components/Card';
import { Column } from '../../../shared/components/Layout';

export function LetterheadCard({
  letterhead,
}: {
  letterhead: Letterhead;
}): ReactElement {
  const { t } = useTranslation();
  const { driverName, carriers, homeTz, book, exemption } = letterhead;
  const rules = [
    t(`rules.books.${book}.name`),
    t('rules.cycleName', figuresOf(letterhead)),
    t(`exemptions.${exemption}.name`),
  ];
  return (
    <Card>
      <Fact
        label={t('profile.driver')}
        value={`${driverName} · ${licenseOf(letterhead)}`}
      />
      {carriers.map((carrier, index) => (
        <Column key={index}>
          <Fact
            label={t('carrier.section')}
            value={carrierName(carrier, homeTz)}
          />
          <Note>
            {unique([
              `USDOT ${carrier.usdot}`,
              carrier.mainOffice,
              homeTerminalOf(carrier),
            ]).join(' · ')}
          </Note>
        </Column>
      ))}
      <Fact label={t('rules.title')} value={rules.join(' · ')} />
    </Card>
  );
}
