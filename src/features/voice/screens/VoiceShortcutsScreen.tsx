import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dutyOf } from '../../../domain/duty';
import {
  VOICE_ACTION_KEYS,
  VOICE_ACTIONS,
  type VoiceActionKey,
} from '../../../domain/voiceActions';
import { AppText, Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconDisc } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Screen } from '../../../shared/components/Screen';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useSpokenOnChange } from '../../../shared/hooks/useSpokenOnChange';
import { useServices } from '../../../services/ServicesContext';
import type { ShortcutOutcome } from '../../../services/voice';
import { useEntitlements } from '../../../store/hooks';
import { ProNotice } from '../../subscription';

function ShortcutCard({ action }: { action: VoiceActionKey }): ReactElement {
  const { t } = useTranslation();
  const { voiceShortcuts } = useServices();
  const { attempt } = useSingleAttempt();
  const requirePro = useEntitlements(state => state.requirePro);
  const [outcome, setOutcome] = useState<ShortcutOutcome | null>(null);
  const { remark, ...fields } = VOICE_ACTIONS[action];
  const duty = dutyOf(fields);
  const phrase = t(`voice.phrase.${voiceShortcuts.assistant}`, {
    words: t(`voice.words.${action}`),
  });
  const nextStep = outcome && t(`voice.outcomes.${outcome}`);
  useSpokenOnChange(nextStep);

  async function add(): Promise<void> {
    requirePro('voice');
    setOutcome(await voiceShortcuts.add(action));
  }

  return (
    <Card role="group" aria-label={phrase}>
      <Row gap="md">
        <IconDisc name={DUTY_LOOK[duty].icon} color={DUTY_LOOK[duty].color} />
        <Column fill>
          <AppText variant="strong">{phrase}</AppText>
          <Note>{[t(`duty.${duty}`), remark].filter(Boolean).join(' · ')}</Note>
        </Column>
      </Row>
      <Button
        kind="secondary"
        icon="microphone-plus"
        label={t('voice.add')}
        onPress={() => attempt(add)}
      />
      {nextStep && <Note color="accentText">{nextStep}</Note>}
    </Card>
  );
}

export function VoiceShortcutsScreen(): ReactElement {
  const { t } = useTranslation();
  const { assistant } = useServices().voiceShortcuts;
  return (
    <Screen title={t('voice.title')}>
      <ProNotice feature="voice" />
      <Note>{t(`voice.intro.${assistant}`)}</Note>
      {VOICE_ACTION_KEYS.map(action => (
        <ShortcutCard key={action} action={action} />
      ))}
      <Note>{t('voice.locationNote')}</Note>
    </Screen>
  );
}
