import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { selectFigureVariant } from '@/components/ui/figureVariant';

import { useCardTextWidth } from './useCardTextWidth';

/** The main figure of a padded card, in the largest size at which it is not cut. */
export function HeadlineFigure({ text }: { text: string }): ReactNode {
  const variant = selectFigureVariant(text, useCardTextWidth());
  return (
    <AppText variant={variant} isScaleCapped>
      {text}
    </AppText>
  );
}
