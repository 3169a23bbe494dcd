import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Surface } from './Surface';

interface BannerProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** A neutral icon instead of the warning color. */
  isInformational?: boolean;
}

/** The action moves to its own line when the text would be narrower than this. */
const MIN_TEXT_WIDTH = 148;

export function Banner({ icon, title, message, action, isInformational }: BannerProps): ReactNode {
  return (
    <Surface style={styles.banner}>
      <IconBox name={icon} tone={isInformational ? 'text' : 'streak'} />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="label" weight="semibold" isScaleCapped>
            {title}
          </AppText>
          <AppText variant="label" weight="regular" tone="mutedText" isScaleCapped>
            {message}
          </AppText>
        </View>
        {action && <ActionButton {...action} isCompact />}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
