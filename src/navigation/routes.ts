import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EventTiming, OccurrenceReference } from '@/domain/calendarEvent';
import type { LocalDate } from '@/domain/localDate';
import type { PeriodScope } from '@/domain/periodKey';

/** The initial values of a new event. An omitted `timing` is the next hour of the selected date. */
export interface EventDraft {
  timing?: EventTiming;
  title?: string;
  location?: string;
  notes?: string;
  calendarId?: string;
  color?: string | null;
  reminderMinutes?: number[];
}

export interface ExistingTodoParams {
  todoId: string;
  /** The date in view, for which the editor schedules the todo and checks its children. Today by default. */
  date?: LocalDate;
}

export type TodoStackParams = {
  TodosHome: undefined;
  /** `listId` is `today`, `all`, `inbox` or the id of a folder. */
  TodoList: { listId: string };
};

export type TabParams = {
  Calendar: undefined;
  Todos: NavigatorScreenParams<TodoStackParams> | undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  EventDetail: { reference: OccurrenceReference };
  GoalThemes: { scope: PeriodScope; date: LocalDate } | undefined;
  Insights: undefined;
  Search: undefined;
  CalendarSettings: { mode: 'roles' } | undefined;
  DateTimeSettings: undefined;
  AppearanceSettings: undefined;
  TimeTrackingSettings: undefined;
  WidgetHelp: undefined;
  Backup: undefined;
  Privacy: undefined;

  EventEditor: { reference: OccurrenceReference } | { draft: EventDraft };
  TodoEditor: ExistingTodoParams | { folderId?: string; dueDate?: LocalDate; parentId?: string };
  FolderEditor: { folderId: string } | { parentId?: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
