import { textVariants, type TextVariant } from '@/constants/tokens';
import { estimateTextWidth } from '@/domain/textWidth';

const FIGURE_VARIANTS: TextVariant[] = ['display', 'headline', 'title'];

/** Returns the largest variant in which `text` fits in `width`, so that an amount is never cut. */
export function selectFigureVariant(text: string, width: number): TextVariant {
  return (
    FIGURE_VARIANTS.find((variant) => estimateTextWidth(text, textVariants[variant].fontSize) <= width) ??
    'heading'
  );
}
