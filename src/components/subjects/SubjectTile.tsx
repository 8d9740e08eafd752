import type { Subject } from '@certame/contract';

import { useCatalogLookup } from '../../hooks/content/useCatalog';
import type { Tone } from '../../theme/palettes';
import { IconTile } from '../ui/IconTile';

const TONE_BY_ICON: Record<Subject['icon'], Tone> = {
  book: 'action',
  language: 'success',
  calculator: 'warning',
  logic: 'warning',
  computer: 'success',
  government: 'action',
  law: 'action',
  gavel: 'action',
  management: 'success',
  finance: 'warning',
  globe: 'success',
  health: 'success',
  science: 'warning',
  security: 'action',
};

/** The icon that the operator chose for a subject, or a book if it has left the catalog. */
export function SubjectTile({ subjectId }: { subjectId: string }) {
  const icon = useCatalogLookup().subjectsById.get(subjectId)?.icon ?? 'book';
  return <IconTile icon={icon} tone={TONE_BY_ICON[icon]} />;
}
