import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LoadingSkeleton } from '@/components/ui/LoadingSkeleton';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup, Surface } from '@/components/ui/Surface';
import { spacing, textVariants } from '@/constants/tokens';

import { rowStyles } from './rowStyles';

const TITLE_WIDTHS = ['45%', '30%', '38%'] as const;
const FIGURES_HEIGHT = textVariants.overline.lineHeight + spacing.xxs + textVariants.heading.lineHeight;

/** Placeholders for the figures to date and the totals by calendar. */
export function SectionsSkeleton(): ReactNode {
  return (
    <>
      <Surface style={rowStyles.row}>
        <LoadingSkeleton height={FIGURES_HEIGHT} />
      </Surface>
      <SectionTitle title="By calendar" />
      <ListGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={[rowStyles.row, rowStyles.withShareBar]}>
            <LoadingSkeleton height={textVariants.body.lineHeight} width={width} />
            <LoadingSkeleton height={spacing.xs} />
          </View>
        ))}
      </ListGroup>
    </>
  );
}
