import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { parseNotes, truncateSegments } from '@/domain/notes';
import { useServices } from '@/state/appContext';
import { useShowToast } from '@/state/toast';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

/** Laying out a very long text blocks input, so it is revealed in parts that double in length. */
const INITIAL_VISIBLE_LENGTH = 3000;

/** Shows plain or HTML text. Its http(s) links open in the in-app browser. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const { links } = useServices();
  const showToast = useShowToast();
  const [visibleLength, setVisibleLength] = useState(INITIAL_VISIBLE_LENGTH);
  const segments = parseNotes(text);
  const totalLength = segments.reduce((length, segment) => length + segment.text.length, 0);

  function openLink(url: string): void {
    links.openInBrowser(url).catch(() => showToast('That link couldn’t be opened'));
  }

  return (
    <View style={styles.container}>
      <AppText selectable>
        {truncateSegments(segments, visibleLength).map(({ text: segmentText, url }, index) =>
          url ? (
            <AppText key={index} role="link" tone="link" style={styles.link} onPress={() => openLink(url)}>
              {segmentText}
            </AppText>
          ) : (
            segmentText
          ),
        )}
      </AppText>
      {totalLength > visibleLength && (
        <ActionButton
          label="Show more"
          variant="secondary"
          isCompact
          onPress={() => setVisibleLength(2 * visibleLength)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  link: { textDecorationLine: 'underline' },
});
