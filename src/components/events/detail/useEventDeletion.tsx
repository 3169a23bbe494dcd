import { useState, type ReactNode } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { getOccurrenceReference } from '@/domain/calendarEvent';
import type { VisibleEvent } from '@/domain/visibleEvent';
import type { WriteScope } from '@/services/calendarStore';
import { useAppContext } from '@/state/appContext';
import { deleteEvent } from '@/state/events/eventWrites';
import { useShowToast } from '@/state/toast';

import { useCalendarAction } from '../useCalendarAction';
import { toScopeChoices, useScopeSheet } from '../useScopeSheet';
import { quoteTitle } from '../writeMessages';

const FAILURE_MESSAGE = 'Couldn’t delete the event';

export function useEventDeletion(
  event: VisibleEvent,
  onDeleted: () => void,
): { askToDelete: () => void; deleteSheet: ReactNode } {
  const context = useAppContext();
  const showToast = useShowToast();
  const runAction = useCalendarAction();
  const { askScope, scopeSheet } = useScopeSheet();
  const [isConfirming, setIsConfirming] = useState(false);
  const quotedTitle = quoteTitle(event.displayTitle);
  const message = `${quotedTitle} will be removed from your calendar. This can’t be undone.`;

  async function deleteInScope(scope: WriteScope): Promise<void> {
    await deleteEvent(context, event, scope);
    showToast(`Deleted ${quotedTitle}`);
    onDeleted();
  }

  async function deleteFromSeries(): Promise<void> {
    const reference = getOccurrenceReference(event);
    const choices = toScopeChoices(await context.services.calendarStore.getDeleteScopes(reference));
    const scope = await askScope({
      title: 'Delete a repeating event',
      message,
      reference,
      isDanger: true,
      ...choices,
    });
    if (scope) await deleteInScope(scope);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    runAction(() => deleteInScope('thisEvent'), FAILURE_MESSAGE);
  }

  const confirmationSheet = isConfirming && (
    <ActionSheet
      title="Delete this event?"
      message={message}
      actions={[{ title: 'Delete event', icon: 'trash-outline', isDanger: true, onPress: confirmDeletion }]}
      onClose={() => setIsConfirming(false)}
    />
  );
  return {
    askToDelete: () =>
      event.isRecurring ? runAction(deleteFromSeries, FAILURE_MESSAGE) : setIsConfirming(true),
    deleteSheet: confirmationSheet || scopeSheet,
  };
}
