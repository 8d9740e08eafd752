import { useRef, type PropsWithChildren } from 'react';

import { Column } from '../ui/Flex';

type Props = PropsWithChildren<{ onFirstLayout: () => void }>;

/**
 * Reports when its children have been laid out. An effect runs too early for scrolling: the scroll
 * view clamps the offset to its previous content height.
 */
export function FirstLayoutObserver({ onFirstLayout, children }: Props) {
  const hasLayoutRef = useRef(false);

  function handleLayout(): void {
    if (!hasLayoutRef.current) onFirstLayout();
    hasLayoutRef.current = true;
  }

  return (
    <Column gap="md" onLayout={handleLayout}>
      {children}
    </Column>
  );
}
