import { StackActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseAppLink, type AppLink } from '@/domain/appLink';
import type { OccurrenceReference } from '@/domain/calendarEvent';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import type { RootStackParams } from '@/navigation/routes';
import { useAppContext, type AppContextValue } from '@/state/appContext';
import { getCalendarViewStore } from '@/state/calendarView';
import { getToastStore } from '@/state/toast';
import { getTodoStore } from '@/state/todos/todoStore';

type NavigationRef = NavigationContainerRefWithCurrent<RootStackParams>;

/**
 * An event or todo opens on top of the current screen. Only the calendar closes screens, and an editor with
 * unsaved changes then asks first.
 */
function createLinkHandler(context: AppContextValue, navigationRef: NavigationRef): (link: AppLink) => void {
  const { showToast } = getToastStore(context).getState();

  function selectDate(date: LocalDate): void {
    getCalendarViewStore(context).getState().actions.goToDate(date);
  }

  function openCalendar(message?: string): void {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Calendar' }));
    if (message) showToast(message);
  }

  function openEvent(reference: OccurrenceReference): void {
    const { start } = reference;
    selectDate(typeof start === 'number' ? toLocalDate(start) : start);
    context.services.calendarStore.getEventDetails(reference).then(
      (details) =>
        details
          ? navigationRef.navigate('EventDetail', { reference })
          : openCalendar('That event was moved or deleted'),
      () => openCalendar('Couldn’t open that event'),
    );
  }

  function openTodo(todoId: string): void {
    const { todos } = getTodoStore(context).getState();
    const currentParams = navigationRef.getCurrentRoute()?.params ?? {};
    const isOpen = 'todoId' in currentParams && currentParams.todoId === todoId;
    if (!todos.some((todo) => todo.id === todoId)) {
      showToast('That todo was deleted');
    } else if (!isOpen) {
      // `navigate` would hand the id to an editor that is already open, and so drop its input.
      navigationRef.dispatch(StackActions.push('TodoEditor', { todoId }));
    }
  }

  return (link) => {
    switch (link.kind) {
      case 'date':
        selectDate(link.date);
        return openCalendar();
      case 'event':
        return openEvent(link.reference);
      case 'todo':
        return openTodo(link.todoId);
      case 'malformed':
        return openCalendar('That link isn’t valid');
    }
  };
}

/** Returns a function that stops the listening. */
function listenToAppLinks(context: AppContextValue, navigationRef: NavigationRef): () => void {
  const { links, notifications } = context.services;
  const handleLink = createLinkHandler(context, navigationRef);
  let pendingLink: AppLink | null = null;

  /** The tabs exist only after the navigator has mounted and onboarding is complete. */
  function followPendingLink(): void {
    const link = pendingLink;
    if (!link || !navigationRef.isReady() || navigationRef.getRootState()?.routes[0]?.name !== 'Tabs') return;
    pendingLink = null;
    handleLink(link);
  }

  function receiveUrl(url: string | null): void {
    pendingLink = parseAppLink(url ?? '') ?? pendingLink;
    followPendingLink();
  }

  const unsubscribeFunctions = [
    links.subscribeToUrls(receiveUrl),
    notifications.subscribeToTaps(receiveUrl),
    navigationRef.addListener('ready', followPendingLink),
    navigationRef.addListener('state', followPendingLink),
  ];
  receiveUrl(links.getLaunchUrl());
  receiveUrl(notifications.getLaunchUrl());

  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Follows the links of widgets, reminders and other apps. None of them changes data. */
export function useAppLinks(navigationRef: NavigationRef): void {
  const context = useAppContext();
  useEffect(() => listenToAppLinks(context, navigationRef), [context, navigationRef]);
}
