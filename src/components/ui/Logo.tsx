import { Image, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import logoImage from '../../../assets/logo.png';
import { CORNER } from '../../theme/tokens';
import { Row } from './Flex';
import { Typography } from './Typography';

export function Logo() {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Image aria-hidden source={logoImage} style={styles.image} />
      <Typography variant="pageTitle" isCompact>
        {t('common.appName')}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { width: 44, height: 44, borderRadius: CORNER.tile },
});
