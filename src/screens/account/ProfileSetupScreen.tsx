import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../../components/account/ProfileFields';
import { SignedInAddress } from '../../components/account/SignedInAddress';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Heading } from '../../components/ui/Heading';
import { Page } from '../../components/ui/Page';
import { TextLink } from '../../components/ui/TextLink';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { useSignOut } from '../../hooks/account/useSignOut';
import { GAP } from '../../theme/tokens';

/** The navigator replaces this screen with the tabs once the profile is saved. */
export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { control, scrollRef, saveError, submitForm } = useProfileForm();
  const signOut = useSignOut();
  return (
    <Page
      gutter="xl"
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorNotice error={saveError} />
          <Button label={t('common.start')} onPress={submitForm} />
        </>
      }
    >
      <Heading variant="headline" style={styles.heading}>
        {t('profile.setupTitle')}
      </Heading>
      <ProfileFields control={control} />
      <SignedInAddress>
        <TextLink label={t('profile.changeEmail')} onPress={() => signOut.mutate()} />
      </SignedInAddress>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: GAP.md },
});
