import type { ReactNode } from 'react';

import { AppText, type ColorTone } from '@/components/ui/AppText';
import type { TextVariant } from '@/constants/tokens';
import { splitByMatches } from '@/domain/search/highlight';

interface HighlightedTextProps {
  text: string;
  terms: readonly string[];
  variant: TextVariant;
  tone: ColorTone;
}

export function HighlightedText({ text, terms, variant, tone }: HighlightedTextProps): ReactNode {
  return (
    <AppText variant={variant} weight="regular" tone={tone} numberOfLines={2}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <AppText key={index} variant={variant} weight="bold">
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
