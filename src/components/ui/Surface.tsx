import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, radii, spacing } from '@/constants/tokens';

import { createThemedStyles } from './theme';

interface SurfaceProps extends ViewProps {
  isPadded?: boolean;
}

/** A card. */
export function Surface({ isPadded, style, ...viewProps }: SurfaceProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, isPadded && styles.padded, style]} />;
}

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** A card with a separator between its children. */
export function ListGroup({ children, ...viewProps }: ViewProps): ReactNode {
  return (
    <Surface {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  separator: { height: BORDER_WIDTH, backgroundColor: colors.gridLine },
}));
