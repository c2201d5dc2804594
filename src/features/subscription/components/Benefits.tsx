import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRO_FEATURES, type ProFeature } from '../../../domain/entitlement';
import { ListCard } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';

const ICONS: Record<ProFeature, IconName> = {
  olderDays: 'calendar-edit',
  exports: 'file-export-outline',
  reminders: 'bell-ring-outline',
  voice: 'microphone-outline',
};

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {PRO_FEATURES.map(feature => (
        <ListRow
          key={feature}
          icon={ICONS[feature]}
          title={t(`pro.benefits.${feature}.name`)}
          detail={t(`pro.benefits.${feature}.detail`)}
        />
      ))}
    </ListCard>
  );
}
