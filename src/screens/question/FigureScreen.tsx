import { useTranslation } from 'react-i18next';

import { ZoomableFigure } from '../../components/richText/ZoomableFigure';
import { Page } from '../../components/ui/Page';
import { QueryContent } from '../../components/ui/QueryContent';
import { TopBar } from '../../components/ui/TopBar';
import { useFigure } from '../../hooks/content/useFigure';
import type { ScreenProps } from '../../navigation/routes';

export function FigureScreen({ route }: ScreenProps<'Figure'>) {
  const { t } = useTranslation();
  const { hash, description } = route.params;
  const figureQuery = useFigure(hash);
  return (
    <Page
      header={<TopBar title={t('question.figure.title')} navigationIcon="close" />}
      isScrollable={false}
    >
      <QueryContent query={figureQuery}>
        {(figure) => <ZoomableFigure figure={figure} description={description} />}
      </QueryContent>
    </Page>
  );
}
