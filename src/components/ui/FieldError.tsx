import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  // VoiceOver has no live regions, and does not read an alert when it appears.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <AppText role="alert" variant="label" tone="danger">
      {message}
    </AppText>
  ) : null;
}
