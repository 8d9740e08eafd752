import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../ui/Flex';
import { TextLink } from '../ui/TextLink';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="lg" justify="center">
      {DOCUMENT_NAMES.map((documentName) => (
        <TextLink
          key={documentName}
          label={t(`legal.${documentName}`)}
          onPress={() => navigation.navigate('LegalDocument', { documentName })}
        />
      ))}
    </Row>
  );
}
