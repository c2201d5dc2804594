import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { z } from 'zod';
import { AppText, Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Column, Row } from '../../../shared/components/Layout';
import { CheckField } from '../../../shared/forms/ChoiceFields';
import { problem } from '../../../shared/forms/schemas';
import { useColors } from '../../../shared/hooks/useColors';
import type { Wizard } from '../hooks/useWizard';
import { WizardStep } from './WizardStep';

const noticeSchema = z.object({
  acknowledged: z.boolean().refine(Boolean, problem('acknowledge')),
});

function Emblem(): ReactElement {
  const colors = useColors();
  return (
    <Column aria-hidden>
      <Svg width={64} height={52}>
        <Path
          d="M0 5H64M0 19H64M0 33H64M0 47H64"
          stroke={colors.outline}
          strokeWidth={2}
        />
        <Path
          d="M3 5H16V47H28V33H48V19H61"
          stroke={colors.accentText}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </Column>
  );
}

export function NoticeStep({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <WizardStep
      wizard={wizard}
      schema={noticeSchema}
      blank={{ acknowledged: false }}
      answer={() => ({})}
    >
      <Card featured>
        <Row gap="md">
          <Emblem />
          <AppText variant="strong" fill>
            {t('onboarding.pitch')}
          </AppText>
        </Row>
      </Card>
      <Card tone="near">
        <AppText role="heading" variant="strong">
          {t('onboarding.notEld')}
        </AppText>
        <Note>{t('onboarding.notEldDetail')}</Note>
      </Card>
      <CheckField name="acknowledged" label={t('onboarding.acknowledge')} />
      <Button
        kind="quiet"
        icon="backup-restore"
        label={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </WizardStep>
  );
}
