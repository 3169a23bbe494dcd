import { findParentViolation, getTree, MAX_NESTING_DEPTH, type TreeNode, type TreeViolation } from './tree';

const VIOLATION_MESSAGES: Record<TreeViolation, string> = {
  missingParent: 'That one no longer exists. Choose another.',
  cycle: 'It can’t go inside itself. Choose another.',
  tooDeep: `Nesting can go ${MAX_NESTING_DEPTH} levels deep at most`,
};

/** Returns what to tell the user about putting node `id`, or a new one, under `parentId`; null if it is valid. */
export function getParentError(
  nodes: readonly TreeNode[],
  id: string | null,
  parentId: string | null,
): string | null {
  const violation = findParentViolation(getTree(nodes), id, parentId);
  return violation && VIOLATION_MESSAGES[violation];
}
