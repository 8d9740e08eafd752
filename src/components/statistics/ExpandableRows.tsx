import { useState, type ReactNode } from 'react';

import type { StatisticsRow } from '../../domain/progress/accuracy';
import { Button } from '../ui/Button';

const COLLAPSED_ROW_COUNT = 10;

type Props = {
  rows: StatisticsRow[];
  expandLabel: string;
  children: (visibleRows: StatisticsRow[]) => ReactNode;
};

/** Renders the first rows until the user asks for all: a long history has hundreds of boards. */
export function ExpandableRows({ rows, expandLabel, children }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {children(visibleRows)}
      {visibleRows.length < rows.length && (
        <Button
          label={expandLabel}
          variant="text"
          size="small"
          icon="expand"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
