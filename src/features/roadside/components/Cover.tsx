import type { ReactElement } from 'react';
import { whoseFields } from '../../../documents/dayFields';
import {
  exemptionClaim,
  MANUAL_RECORD,
  rulesName,
  shortDate,
} from '../../../documents/wording';
import { freshPage } from '../../../domain/day/dayPage';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { lastDays } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { useNow, useRecentLog, useToday } from '../../../store/hooks';
import { FieldList } from './FieldList';

export function Cover(): ReactElement {
  const [log, today, now] = [useRecentLog(), useToday(), useNow()];
  // A correction shows here at once, even if today was signed before it.
  const { letterhead } = freshPage(log, today, now);
  const { first } = lastDays(ROADSIDE_DAYS, today);
  return (
    <>
      <AppText role="heading" variant="heading" room="tight">
        For the inspecting officer
      </AppText>
      <Card featured>
        <AppText>{MANUAL_RECORD}</AppText>
        <AppText variant="strong">{exemptionClaim(letterhead, today)}</AppText>
      </Card>
      <AppText>{`Tap a day above for its record, ${shortDate(
        first,
      )} to ${shortDate(today)}. Nothing can be changed from here.`}</AppText>
      <FieldList
        fields={[
          ...whoseFields(letterhead).flat(),
          ['Cycle', rulesName(letterhead)],
        ]}
      />
    </>
  );
}
