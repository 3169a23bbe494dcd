import type { ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { IconName } from '@/components/ui/Icon';
import type { OccurrenceReference } from '@/domain/calendarEvent';
import type { WriteScope } from '@/services/calendarStore';
import { useAppContext } from '@/state/appContext';
import { refreshCalendarData } from '@/state/calendarAccess';
import { useShowToast } from '@/state/toast';

import { getWriteErrorMessage } from './writeMessages';

export interface ScopeQuestion {
  title: string;
  /** Introduces the scopes, so it is left out when there are none. */
  message?: string;
  reference: OccurrenceReference;
  /** The scopes that can be written safely. */
  scopes: WriteScope[];
  /** Why a choice is missing. With it, the sheet offers the system calendar. */
  restrictionMessage?: string;
  isDanger?: boolean;
}

interface ScopeSheetProps extends ScopeQuestion {
  /** Receives null when the user chose no scope. */
  onAnswer: (scope: WriteScope | null) => void;
}

const SCOPE_ITEMS: Record<WriteScope, { title: string; icon: IconName }> = {
  thisEvent: { title: 'This event', icon: 'today-outline' },
  futureEvents: { title: 'All future events', icon: 'play-forward-outline' },
  allEvents: { title: 'All events, past ones too', icon: 'albums-outline' },
};

export function ScopeSheet({
  title,
  message,
  reference,
  scopes,
  restrictionMessage,
  isDanger,
  onAnswer,
}: ScopeSheetProps): ReactNode {
  const context = useAppContext();
  const showToast = useShowToast();

  function openSystemCalendar(): void {
    onAnswer(null);
    context.services.calendarStore
      .openInSystemCalendar(reference)
      // iOS shows the system's editor inside the app, so no return to the foreground follows.
      .then(() => refreshCalendarData(context))
      .catch((error: unknown) =>
        showToast(getWriteErrorMessage(error, 'The system calendar couldn’t be opened')),
      );
  }

  const scopeActions = scopes.map((scope) => ({
    ...SCOPE_ITEMS[scope],
    isDanger,
    onPress: () => onAnswer(scope),
  }));
  const systemCalendarAction: SheetAction = {
    title: 'Open in system calendar',
    subtitle: restrictionMessage,
    icon: 'open-outline',
    onPress: openSystemCalendar,
  };
  return (
    <ActionSheet
      title={title}
      message={scopes.length > 0 ? message : undefined}
      actions={restrictionMessage ? [...scopeActions, systemCalendarAction] : scopeActions}
      onClose={() => onAnswer(null)}
    />
  );
}
