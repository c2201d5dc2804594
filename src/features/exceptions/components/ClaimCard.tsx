import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { DayPage } from '../../../domain/day/dayPage';
import type { ClaimOption, JudgedClaim } from '../../../domain/hours/claims';
import { figuresOf } from '../../../domain/hours/ruleBooks';
import { describeClaim } from '../../../i18n/describeHours';
import { AppText, Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Column } from '../../../shared/components/Layout';
import { LONGEST, requiredText } from '../../../shared/forms/schemas';
import { Suggestions } from '../../../shared/forms/Suggestions';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';

const REASONS = ['snow', 'fog', 'closure'] as const;
const reasonSchema = z.object({ reason: requiredText(LONGEST.note) });

function ReasonForm({
  onClaim,
}: {
  onClaim(reason: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(reasonSchema, { reason: '' });
  return (
    <FormProvider {...form}>
      <TextField name="reason" label={t('claims.reason')} />
      <Suggestions
        name="reason"
        choices={REASONS.map(key => ({
          value: t(`claims.reasons.${key}`, { lng: 'en' }),
          label: t(`claims.reasons.${key}`),
        }))}
      />
      <Button
        kind="secondary"
        label={t('claims.make.adverse')}
        onPress={form.handleSubmit(({ reason }) => onClaim(reason))}
      />
    </FormProvider>
  );
}

interface ClaimCardProps {
  page: DayPage;
  option: ClaimOption;
  /** What is known about this kind of claim just now. */
  note?: string | null;
  onClaim(reason?: string): void;
  onWithdraw(claim: JudgedClaim): void;
}

export function ClaimCard({
  page,
  option,
  note,
  onClaim,
  onWithdraw,
}: ClaimCardProps): ReactElement {
  const { t } = useTranslation();
  const { kind, made, obstacle, canMake } = option;
  const name = t(`claims.names.${kind}`);
  const wayToClaim =
    kind === 'adverse' ? (
      <ReasonForm onClaim={onClaim} />
    ) : (
      <Button
        kind="secondary"
        label={t(`claims.make.${kind}`)}
        onPress={onClaim}
      />
    );
  return (
    <Card
      role="group"
      aria-label={name}
      tone={made.length > 0 ? 'accentText' : undefined}
    >
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <Note>{t(`claims.about.${kind}`, figuresOf(page.letterhead))}</Note>
      {!!note && <AppText variant="smallStrong">{note}</AppText>}
      {made.map(claim => (
        <Column key={claim.at} gap="sm">
          <AppText
            variant="smallStrong"
            color={claim.voidBecause ? 'near' : 'accentText'}
          >
            {describeClaim(page, claim, t)}
          </AppText>
          <Button
            kind="secondary"
            label={t('claims.withdraw')}
            onPress={() => onWithdraw(claim)}
          />
        </Column>
      ))}
      {obstacle && made.length === 0 && (
        <Note color="near">
          {t('claims.unavailable', { why: t(`claims.obstacles.${obstacle}`) })}
        </Note>
      )}
      {canMake && wayToClaim}
    </Card>
  );
}
