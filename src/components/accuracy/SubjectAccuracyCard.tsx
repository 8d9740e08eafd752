import { useTranslation } from 'react-i18next';

import { useCatalogLookup } from '../../hooks/content/useCatalog';
import { Card } from '../ui/Card';
import { Heading } from '../ui/Heading';
import { AccuracyBar } from './AccuracyBar';

type Props = { subjects: { id: string; accuracy: number | null }[] };

export function SubjectAccuracyCard({ subjects }: Props) {
  const { t } = useTranslation();
  const { subjectsById } = useCatalogLookup();
  return (
    <Card>
      <Heading>{t('common.bySubject')}</Heading>
      {subjects.map(({ id, accuracy }) => (
        <AccuracyBar
          key={id}
          label={subjectsById.get(id)?.name ?? t('common.unknownSubject')}
          accuracy={accuracy}
        />
      ))}
    </Card>
  );
}
