import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import './preview.css';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** A phone-sized frame with a phone's safe-area insets. In a narrow window it fills the window. */
export function PhoneFrame({ panel, children }: { panel: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div className="preview">
      <div className="preview-phone">
        <SafeAreaProvider>
          <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
        </SafeAreaProvider>
      </div>
      {panel}
    </div>
  );
}
