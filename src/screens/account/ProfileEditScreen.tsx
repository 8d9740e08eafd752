import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../../components/account/ProfileFields';
import { SignedInAddress } from '../../components/account/SignedInAddress';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { showToast } from '../../store/toastStore';

export function ProfileEditScreen() {
  const { t } = useTranslation();
  const { control, scrollRef, isDirty, saveError, submitForm } = useProfileForm();
  const { dialogProps, leaveScreen } = useLeaveConfirmation(isDirty);

  function finishEditing(): void {
    showToast(t('profile.saved'));
    leaveScreen();
  }

  return (
    <Page
      header={<TopBar title={t('profile.editTitle')} />}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={t('common.save')} onPress={() => submitForm(finishEditing)} />
        </>
      }
    >
      <Card tone="neutral">
        <SignedInAddress />
      </Card>
      <ProfileFields control={control} />
      {dialogProps && <ConfirmationDialog {...dialogProps} />}
    </Page>
  );
}
