import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '../../components/account/DeleteAccountButton';
import { DeletedDataList } from '../../components/account/DeletedDataList';
import { SignedInAddress } from '../../components/account/SignedInAddress';
import { StoreManagementButton } from '../../components/premium/StoreManagementButton';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { Typography } from '../../components/ui/Typography';
import { useIsOffline } from '../../hooks/sync/useIsOffline';

export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Page
      header={<TopBar title={t('account.deletion.title')} />}
      footer={
        <>
          {isOffline && (
            <Notice tone="warning" icon="offline" message={t('account.deletion.offline')} />
          )}
          <DeleteAccountButton />
        </>
      }
    >
      <Heading variant="pageTitle">{t('account.deletion.heading')}</Heading>
      <SignedInAddress />
      <Typography tone="neutral">{t('account.deletion.introduction')}</Typography>
      <DeletedDataList />
      <Notice
        tone="premium"
        icon="premium"
        title={t('account.deletion.billingTitle')}
        message={t('account.deletion.billingMessage')}
      />
      <StoreManagementButton />
    </Page>
  );
}
