import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/account/useProfile';
import { Column, Row } from '../ui/Flex';
import { Typography } from '../ui/Typography';

/** The account's e-mail address. Children, such as a button, go beside it. */
export function SignedInAddress({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { email } = useProfile();
  return (
    <Row isWrapping justify="space-between">
      <Column accessible style={styles.address}>
        <Typography variant="caption" tone="neutral">
          {t('profile.signedInAs')}
        </Typography>
        <Typography variant="label">{email}</Typography>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  address: { flexShrink: 1 },
});
