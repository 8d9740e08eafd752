import { Card } from '../../src/components/ui/Card';
import { Typography } from '../../src/components/ui/Typography';
import { useLanguage } from '../../src/i18n/useLanguage';

const LABEL_BY_LANGUAGE = { 'pt-BR': 'Espaço publicitário', en: 'Advertising space' };

export function PlaceholderAdBanner() {
  return (
    <Card tone="neutral">
      <Typography variant="supporting" tone="neutral" align="center">
        {LABEL_BY_LANGUAGE[useLanguage()]}
      </Typography>
    </Card>
  );
}
