import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '../../components/legal/LegalLinks';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Flex';
import { Heading } from '../../components/ui/Heading';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Logo } from '../../components/ui/Logo';
import { Notice } from '../../components/ui/Notice';
import { Page } from '../../components/ui/Page';
import { Typography } from '../../components/ui/Typography';
import { useSignInState } from '../../hooks/signIn/useSignIn';
import type { ScreenProps } from '../../navigation/routes';
import { GAP } from '../../theme/tokens';

const BENEFITS = [
  { name: 'questions', icon: 'subjects', tone: 'action' },
  { name: 'offline', icon: 'download', tone: 'success' },
  { name: 'notebook', icon: 'errorNotebook', tone: 'danger' },
] as const;

export function IntroductionScreen({ navigation }: ScreenProps<'Introduction'>) {
  const { t } = useTranslation();
  const { signOutReason } = useSignInState();
  return (
    <Page
      gutter="xl"
      footer={
        <Column style={styles.footer}>
          <Button
            label={t('signIn.welcome.action')}
            onPress={() => navigation.navigate('EmailEntry')}
          />
          <LegalLinks />
        </Column>
      }
    >
      {signOutReason === 'unauthorized' && (
        <Notice tone="warning" icon="information" message={t('errors.unauthorized')} />
      )}
      {signOutReason === 'accountDeleted' && (
        <Notice tone="success" icon="selected" message={t('signIn.welcome.accountDeleted')} />
      )}
      <Column gap="xl" justify="center" style={styles.presentation}>
        <Logo />
        <Column gap="md">
          <Heading variant="headline">
            {`${t('signIn.welcome.headline')} `}
            <Typography variant="headline" tone="action" isCompact>
              {t('signIn.welcome.headlineEmphasis')}
            </Typography>
          </Heading>
          <Typography tone="neutral">{t('signIn.welcome.subtitle')}</Typography>
        </Column>
        <Column gap="lg">
          {BENEFITS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`signIn.welcome.${name}.title`)}
              subtitle={t(`signIn.welcome.${name}.subtitle`)}
            />
          ))}
        </Column>
      </Column>
      <Notice tone="neutral" icon="information" message={t('signIn.welcome.disclaimer')} />
    </Page>
  );
}

const styles = StyleSheet.create({
  presentation: { flexGrow: 1, paddingVertical: GAP.md },
  // The links' touch targets already provide the space below them.
  footer: { marginBottom: -GAP.md },
});
