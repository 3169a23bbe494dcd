import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { CalendarEvent } from '@/domain/calendarEvent';
import { buildCompanionLink, DEFAULT_COMPANION } from '@/domain/events/companionLink';
import type { Links } from '@/services/services';
import { useServices } from '@/state/appContext';
import { useSetting } from '@/state/settings';
import { useShowToast } from '@/state/toast';

interface CompanionHandOff {
  trackEvent: () => void;
  installSheet: ReactNode;
}

/** `canOpenUrl` knows only the schemes that the app declares, so a link of the user's own skips it. */
async function openCompanionLink(links: Links, url: string, isDeclaredScheme: boolean): Promise<boolean> {
  if (isDeclaredScheme && !(await links.canOpenUrl(url))) return false;
  await links.openUrl(url);
  return true;
}

export function useOpenCompanionStore(): () => void {
  const { links } = useServices();
  const showToast = useShowToast();
  const storeUrl = Platform.OS === 'ios' ? DEFAULT_COMPANION.appStoreUrl : DEFAULT_COMPANION.playStoreUrl;
  return () => void links.openUrl(storeUrl).catch(() => showToast('The app store couldn’t be opened'));
}

export function useCompanionHandOff(event: CalendarEvent, onRecordHere: () => void): CompanionHandOff {
  const navigation = useNavigation();
  const { links } = useServices();
  const template = useSetting('companionLinkTemplate');
  const openCompanionStore = useOpenCompanionStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDefault = template === null;

  function trackEvent(): void {
    // The rejection is dropped, because its message holds the link and therefore the notes.
    void openCompanionLink(links, buildCompanionLink(event, template), isDefault)
      .catch(() => false)
      .then((isOpened) => setIsSheetOpen(!isOpened));
  }

  const storeAction: SheetAction = {
    title: `Get ${DEFAULT_COMPANION.name}`,
    icon: 'download-outline',
    onPress: openCompanionStore,
  };
  const actions: SheetAction[] = [
    ...(isDefault ? [storeAction] : []),
    { title: 'Record here instead', icon: 'stopwatch-outline', onPress: onRecordHere },
    {
      title: isDefault ? 'Use another tracker' : 'Check the link',
      icon: 'link-outline',
      onPress: () => navigation.navigate('TimeTrackingSettings'),
    },
  ];

  const installSheet = isSheetOpen && (
    <ActionSheet
      title={isDefault ? 'Get the companion app' : 'Your tracker didn’t open'}
      message={
        isDefault
          ? `${DEFAULT_COMPANION.name} isn’t on this phone. With it, this event’s start, end and notes arrive filled in.`
          : 'No app on this phone opens the link that you set up. Install your tracker, or check the link.'
      }
      onClose={() => setIsSheetOpen(false)}
      actions={actions.map((action) => ({
        ...action,
        onPress: () => {
          setIsSheetOpen(false);
          action.onPress();
        },
      }))}
    />
  );
  return { trackEvent, installSheet };
}
