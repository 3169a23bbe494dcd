import { useCallback, useState, type ReactNode } from 'react';

import type { ScopeOption, WriteScope } from '@/services/calendarStore';

import { ScopeSheet, type ScopeQuestion } from './ScopeSheet';
import { RESTRICTION_MESSAGES } from './writeMessages';

/** Resolves to null when the user cancels or leaves for the system calendar. */
export type AskScope = (question: ScopeQuestion) => Promise<WriteScope | null>;

interface PendingQuestion {
  question: ScopeQuestion;
  resolve: (scope: WriteScope | null) => void;
}

export function toScopeChoices(
  options: readonly ScopeOption[],
): Pick<ScopeQuestion, 'scopes' | 'restrictionMessage'> {
  const restriction = options.find((option) => option.restriction !== null)?.restriction;
  return {
    scopes: options.filter((option) => option.restriction === null).map((option) => option.scope),
    restrictionMessage: restriction ? RESTRICTION_MESSAGES[restriction] : undefined,
  };
}

/** `askScope` keeps its identity. */
export function useScopeSheet(): { askScope: AskScope; scopeSheet: ReactNode } {
  const [pending, setPending] = useState<PendingQuestion | null>(null);
  const askScope = useCallback<AskScope>(
    (question) => new Promise((resolve) => setPending({ question, resolve })),
    [],
  );

  const scopeSheet = pending && (
    <ScopeSheet
      {...pending.question}
      onAnswer={(scope) => {
        setPending(null);
        pending.resolve(scope);
      }}
    />
  );
  return { askScope, scopeSheet };
}
