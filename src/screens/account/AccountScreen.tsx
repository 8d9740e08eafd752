import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/account/MenuRow';
import { MenuSection } from '../../components/account/MenuSection';
import { ProfileCard } from '../../components/account/ProfileCard';
import { ReminderRow } from '../../components/account/ReminderRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { Page } from '../../components/ui/Page';
import { TabHeader } from '../../components/ui/TabHeader';
import { Tag } from '../../components/ui/Tag';
import { Typography } from '../../components/ui/Typography';
import { useEntitlement } from '../../hooks/premium/useEntitlement';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSubscriber = useEntitlement()?.premium === true;
  return (
    <Page header={<TabHeader title={t('common.tabs.account')} />}>
      <ProfileCard onPress={() => navigation.navigate('ProfileEdit')} />
      <MenuSection title={t('account.sections.study')}>
        <MenuRow
          icon="note"
          tone="warning"
          title={t('account.notes')}
          onPress={() => navigation.navigate('Notes')}
        />
        <MenuRow
          icon="download"
          tone="success"
          title={t('account.downloads')}
          onPress={() => navigation.navigate('Downloads')}
        />
        <ReminderRow />
      </MenuSection>
      <MenuSection title={t('account.sections.app')}>
        <MenuRow
          icon="premium"
          tone="premium"
          title={t('account.subscription')}
          trailing={isSubscriber && <Tag label={t('common.premium')} tone="premium" />}
          hasChevron={!isSubscriber}
          onPress={() => navigation.navigate('Subscription')}
        />
        <MenuRow
          icon="appearance"
          title={t('account.appearance.title')}
          onPress={() => navigation.navigate('Appearance')}
        />
        <MenuRow
          icon="law"
          title={t('legal.sources.title')}
          onPress={() => navigation.navigate('Sources')}
        />
      </MenuSection>
      <MenuSection title={t('account.sections.access')}>
        <SignOutRow />
        <MenuRow
          icon="delete"
          tone="danger"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </MenuSection>
      <Typography variant="caption" tone="neutral" align="center">
        {t('account.version', { version: Constants.expoConfig?.version })}
      </Typography>
    </Page>
  );
}
