import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { TextVariant } from '@/constants/tokens';

import { useCardTextFit } from './useCardTextFit';

const LARGEST_VARIANTS: TextVariant[] = ['display', 'headline', 'title'];

/** The main figure of a padded card, in the largest size at which it is not cut. */
export function HeadlineFigure({ text }: { text: string }): ReactNode {
  const doesTextFit = useCardTextFit(1);
  const variant = LARGEST_VARIANTS.find((candidate) => doesTextFit(text, candidate)) ?? 'heading';
  return (
    <AppText variant={variant} isScaleCapped>
      {text}
    </AppText>
  );
}
