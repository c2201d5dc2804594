import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '../../../shared/components/ListRow';
import { useAttempt } from '../../../shared/hooks/useAttempt';
import { useActions, useLogbook } from '../../../store/hooks';

export function OfficeSwitch(): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { savePreferences } = useActions();
  const noOffice = useLogbook(state => state.preferences.noOffice);
  return (
    <ToggleRow
      kind="switch"
      icon="send-clock-outline"
      title={t('office.switch')}
      detail={t(noOffice ? 'office.off' : 'office.on')}
      checked={!noOffice}
      onChange={on => attempt(() => savePreferences(() => ({ noOffice: !on })))}
    />
  );
}
