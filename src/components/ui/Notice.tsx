import type { PropsWithChildren } from 'react';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Typography } from './Typography';

type Props = PropsWithChildren<{ tone: Tone; icon: IconName; title?: string; message: string }>;

/** An inline message. Children, such as a button, go below the text. */
export function Notice({ tone, icon, title, message, children }: Props) {
  return (
    <Card tone={tone}>
      <Row gap="md" accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
        <Icon name={icon} tone={tone} size={22} />
        <Column isExpanded>
          {title !== undefined && (
            <Typography variant="cardTitle" tone={tone}>
              {title}
            </Typography>
          )}
          <Typography variant="supporting" tone={title === undefined ? tone : 'neutral'}>
            {message}
          </Typography>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
