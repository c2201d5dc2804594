import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_CHOICES, THEMES } from '../../../domain/preferences';
import { Section } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import { useAttempt } from '../../../shared/hooks/useAttempt';
import { useActions, useLogbook } from '../../../store/hooks';

const CHOICES = { theme: THEMES, language: LANGUAGE_CHOICES };

export function PreferenceChips({
  name,
}: {
  name: keyof typeof CHOICES;
}): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { savePreferences } = useActions();
  const current = useLogbook(state => state.preferences[name]);
  const label = t(`settings.${name}`);
  return (
    <Section title={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {CHOICES[name].map(value => (
          <Chip
            key={value}
            label={t(`settings.choices.${value}`)}
            chosen={value === current}
            onPress={() =>
              attempt(() => savePreferences(() => ({ [name]: value })))
            }
          />
        ))}
      </Row>
    </Section>
  );
}
