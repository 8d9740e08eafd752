import { Typography, type TypographyProps } from './Typography';

/** A title that screen readers can jump to. */
export function Heading({ variant = 'cardTitle', ...typographyProps }: TypographyProps) {
  const isLarge = variant === 'headline' || variant === 'pageTitle';
  return <Typography role="heading" variant={variant} isCompact={isLarge} {...typographyProps} />;
}
