import type { ReactNode } from 'react';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="label" tone="danger">
      {message}
    </AppText>
  ) : null;
}
