import { LEGAL_DOCUMENTS } from '@certame/contract';

import { OperatorContactDetails } from '../../components/legal/OperatorContactDetails';
import { TextSection } from '../../components/legal/TextSection';
import { Column } from '../../components/ui/Flex';
import { Heading } from '../../components/ui/Heading';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { Typography } from '../../components/ui/Typography';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>) {
  const language = useLanguage();
  const { title, revisionLabel, sections, contactHeading } =
    LEGAL_DOCUMENTS[route.params.documentName][language];
  return (
    <Page header={<TopBar title={title} />}>
      <Typography variant="supporting" tone="neutral">
        {revisionLabel}
      </Typography>
      <Column gap="xl">
        {sections.map((section) => (
          <TextSection key={section.heading} {...section} />
        ))}
        <Column gap="sm">
          <Heading>{contactHeading}</Heading>
          <OperatorContactDetails />
        </Column>
      </Column>
    </Page>
  );
}
