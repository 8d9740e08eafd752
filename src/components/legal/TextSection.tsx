import type { LegalSection } from '@certame/contract';

import { Column } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { Typography } from '../ui/Typography';

export function TextSection({ heading, paragraphs }: LegalSection) {
  return (
    <Column gap="sm">
      <Heading>{heading}</Heading>
      {paragraphs.map((paragraph) => (
        <Typography key={paragraph} variant="excerpt" weight="regular">
          {paragraph}
        </Typography>
      ))}
    </Column>
  );
}
