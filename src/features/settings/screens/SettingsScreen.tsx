import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sum } from '../../../domain/lists';
import { formatDuration } from '../../../domain/time';
import { Banner } from '../../../shared/components/Banner';
import { ListCard, Section } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { useAccount, useDriver } from '../../../store/hooks';
import { SwitchBack, useBackupNotice, useLastBackup } from '../../backup';
import { OfficeSwitch } from '../../export';
import { usePlanName } from '../../subscription';
import { PreferenceChips } from '../components/PreferenceChips';

function LogbookRows(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { profile, carrier, vehicles, currentVehicleId, priorHours } =
    useDriver();
  const unit = vehicles.find(({ id }) => id === currentVehicleId)?.unit;
  const hours = formatDuration(
    sum(Object.values(priorHours?.minutesWorked ?? {})),
  );
  return (
    <ListCard>
      <ListRow
        icon="card-account-details-outline"
        title={t('profile.title')}
        detail={profile.driverName}
        onPress={() => navigate('Profile')}
      />
      <ListRow
        icon="domain"
        title={t('carrier.section')}
        detail={carrier.name}
        onPress={() => navigate('Carrier')}
      />
      <ListRow
        icon="timer-cog-outline"
        title={t('rules.title')}
        detail={`${t(`rules.books.${profile.book}.name`)} · ${t(
          'rules.cycleName',
        )}`}
        onPress={() => navigate('Rules')}
      />
      <ListRow
        icon="truck-outline"
        title={t('vehicles.title')}
        detail={
          unit ? t('vehicles.unitNamed', { unit }) : t('vehicles.noneChosen')
        }
        onPress={() => navigate('Vehicles')}
      />
      <ListRow
        icon="history"
        title={t('priorHours.title')}
        detail={
          priorHours ? t('priorHours.total', { hours }) : t('priorHours.none')
        }
        onPress={() => navigate('PriorHours')}
      />
      <OfficeSwitch />
    </ListCard>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const planName = usePlanName();
  const backupNotice = useBackupNotice();
  const lastBackup = useLastBackup();
  const signedIn = useAccount(state => state.token !== null);
  return (
    <Screen isTab title={t('tabs.settings')}>
      {backupNotice && <Banner {...backupNotice} />}
      <Section title={t('settings.logbook')}>
        <LogbookRows />
      </Section>
      <Section title={t('pro.title')}>
        <ListCard>
          <ListRow
            icon="bell-ring-outline"
            title={t('reminders.title')}
            onPress={() => navigate('Reminders')}
          />
          <ListRow
            icon="microphone-outline"
            title={t('voice.title')}
            onPress={() => navigate('VoiceShortcuts')}
          />
          <ListRow
            icon="shield-star-outline"
            title={t('pro.subscription')}
            detail={planName}
            onPress={() => navigate('Subscription')}
          />
        </ListCard>
      </Section>
      <PreferenceChips name="theme" />
      <PreferenceChips name="language" />
      <Section title={t('settings.data')}>
        <SwitchBack />
        <ListCard>
          <ListRow
            icon="content-save-outline"
            title={t('backup.title')}
            detail={lastBackup.text}
            onPress={() => navigate('Backup')}
          />
          <ListRow
            icon="account-outline"
            title={t('account.title')}
            detail={t(signedIn ? 'account.signedIn' : 'account.signedOut')}
            onPress={() => navigate('Account')}
          />
          <ListRow
            icon="trash-can-outline"
            color="overText"
            title={t('wipe.title')}
            onPress={() => navigate('DeleteData')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.about')}>
        <ListCard>
          <ListRow
            icon="help-circle-outline"
            title={t('articles.help.title')}
            onPress={() => navigate('Article', { topic: 'help' })}
          />
          <ListRow
            icon="lock-outline"
            title={t('articles.privacy.title')}
            onPress={() => navigate('Article', { topic: 'privacy' })}
          />
          <ListRow
            icon="file-document-outline"
            title={t('articles.terms.title')}
            onPress={() => navigate('Article', { topic: 'terms' })}
          />
          <ListRow
            icon="code-tags"
            title={t('licenses.title')}
            onPress={() => navigate('OpenSource')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
