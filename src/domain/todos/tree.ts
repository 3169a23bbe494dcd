import { groupBy } from '../groupBy';

/** A node without a parent has depth 1. */
export const MAX_NESTING_DEPTH = 5;

export interface TreeNode {
  id: string;
  parentId: string | null;
}

export interface Tree<Node extends TreeNode> {
  nodesById: ReadonlyMap<string, Node>;
  childrenByParentId: ReadonlyMap<string | null, readonly Node[]>;
}

export type TreeViolation = 'missingParent' | 'cycle' | 'tooDeep';

const treeCache = new WeakMap<readonly TreeNode[], Tree<TreeNode>>();

function buildTree<Node extends TreeNode>(nodes: readonly Node[]): Tree<Node> {
  return {
    nodesById: new Map(nodes.map((node) => [node.id, node])),
    childrenByParentId: groupBy(nodes, (node) => node.parentId),
  };
}

/** Returns the index of `nodes`, which is built once per array, so the array must not be mutated. */
export function getTree<Node extends TreeNode>(nodes: readonly Node[]): Tree<Node> {
  const tree = treeCache.get(nodes) ?? buildTree(nodes);
  treeCache.set(nodes, tree);
  return tree as Tree<Node>;
}

export function listChildren<Node extends TreeNode>(tree: Tree<Node>, id: string | null): readonly Node[] {
  return tree.childrenByParentId.get(id) ?? [];
}

/** Returns the descendants of `id`, each before its own children. */
export function listDescendants<Node extends TreeNode>(tree: Tree<Node>, id: string | null): Node[] {
  return listChildren(tree, id).flatMap((child) => [child, ...listDescendants(tree, child.id)]);
}

/** Returns node `id` and its ancestors, nearest first. The length of the result is the node's depth. */
export function listPathToRoot<Node extends TreeNode>(tree: Tree<Node>, id: string | null): Node[] {
  const node = id === null ? undefined : tree.nodesById.get(id);
  return node ? [node, ...listPathToRoot(tree, node.parentId)] : [];
}

function getSubtreeHeight(tree: Tree<TreeNode>, id: string): number {
  return listChildren(tree, id).reduce(
    (height, child) => Math.max(height, 1 + getSubtreeHeight(tree, child.id)),
    1,
  );
}

/** Checks putting node `id` and its subtree under `parentId` in a valid tree. A null `id` is a new node. */
export function findParentViolation(
  tree: Tree<TreeNode>,
  id: string | null,
  parentId: string | null,
): TreeViolation | null {
  if (parentId !== null && !tree.nodesById.has(parentId)) return 'missingParent';
  const ancestors = listPathToRoot(tree, parentId);
  if (ancestors.some((ancestor) => ancestor.id === id)) return 'cycle';
  const height = id === null ? 1 : getSubtreeHeight(tree, id);
  return ancestors.length + height > MAX_NESTING_DEPTH ? 'tooDeep' : null;
}

/** Checks untrusted `nodes` in linear time. A cycle longer than the depth limit is reported as too deep. */
export function findTreeViolation(nodes: readonly TreeNode[]): { id: string; type: TreeViolation } | null {
  const { nodesById } = getTree(nodes);
  for (const { id, parentId } of nodes) {
    const pathIds = [id];
    let ancestorId = parentId;
    while (ancestorId !== null) {
      const ancestor = nodesById.get(ancestorId);
      if (!ancestor) return { id, type: 'missingParent' };
      if (pathIds.includes(ancestorId)) return { id, type: 'cycle' };
      if (pathIds.length === MAX_NESTING_DEPTH) return { id, type: 'tooDeep' };
      pathIds.push(ancestorId);
      ancestorId = ancestor.parentId;
    }
  }
  return null;
}
