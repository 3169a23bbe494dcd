import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { EmptyView } from '@/components/ui/EmptyView';
import { createThemedStyles } from '@/components/ui/theme';
import { spacing } from '@/constants/tokens';
import { useServices } from '@/state/appContext';

interface FailureScreenProps {
  title: string;
  message: string;
  error: unknown;
}

export function FailureScreen({ title, message, error }: FailureScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { lifecycle, systemUi } = useServices();

  useEffect(() => systemUi.hideSplashScreen(), [systemUi]);

  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <EmptyView
        icon="alert-circle-outline"
        title={title}
        message={message}
        action={{ label: 'Restart', onPress: () => lifecycle.restart() }}
      />
      <AppText variant="caption" tone="mutedText" isCentered selectable style={styles.details}>
        {String(error)}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
  details: { paddingHorizontal: spacing.xxl },
}));
