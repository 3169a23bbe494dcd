import ts from 'typescript';

/** Babel makes a worklet of the callback of each of these hooks without a directive. */
const WORKLET_HOOK_PATTERN = /^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)$/;
const GESTURE_HOOK_PATTERN = /^use\w+Gesture$/;
const LIBRARY_WORKLET_NAMES = ['clamp', 'interpolate', 'scheduleOnRN', 'scrollTo', 'withTiming'];

function listDescendants(node) {
  const descendants = [];
  node.forEachChild((child) => void descendants.push(child, ...listDescendants(child)));
  return descendants;
}

function getCalleeName(node) {
  return ts.isCallExpression(node) && ts.isIdentifier(node.expression) ? node.expression.text : '';
}

function getFunctionName(node) {
  return (ts.isVariableDeclaration(node.parent) ? node.parent : node).name?.text;
}

function hasWorkletDirective(node) {
  return ts.isFunctionLike(node) && node.body?.statements?.[0]?.expression?.text === 'worklet';
}

function isWorklet(node) {
  const isHookCallback = ts.isFunctionLike(node) && WORKLET_HOOK_PATTERN.test(getCalleeName(node.parent));
  return isHookCallback || hasWorkletDirective(node);
}

function listGestureFaults(nodes) {
  return nodes
    .filter((node) => GESTURE_HOOK_PATTERN.test(getCalleeName(node)))
    .flatMap((call) => call.arguments[0]?.properties ?? [])
    .filter(({ name }) => /^on[A-Z]/.test(name?.text))
    .filter((property) => !hasWorkletDirective(property.initializer ?? property))
    .map(({ name }) => `${name.text} is not an inline worklet`);
}

function listCallFaults(nodes, workletNames) {
  const worklets = nodes.filter(isWorklet);
  return worklets.flatMap((worklet) => {
    // A worklet captures its callees where it is declared, so none is hoisted.
    const laterNames = worklets.filter(({ pos }) => pos >= worklet.end).map(getFunctionName);
    return listDescendants(worklet)
      .map(getCalleeName)
      .filter((name) => name !== '' && (!workletNames.includes(name) || laterNames.includes(name)))
      .map((name) => `${name} is not a worklet that is declared before its caller`);
  });
}

/** Returns the faults in `sourcesByPath` that throw on the UI thread. It matches functions by name. */
export function listWorkletFaults(sourcesByPath) {
  const files = Object.entries(sourcesByPath).map(([filePath, source]) => ({
    filePath,
    nodes: listDescendants(ts.createSourceFile(filePath, source, ts.ScriptTarget.Latest, true)),
  }));
  const declaredNames = files.flatMap(({ nodes }) => nodes.filter(hasWorkletDirective).map(getFunctionName));
  const workletNames = [...LIBRARY_WORKLET_NAMES, ...declaredNames];

  return files.flatMap(({ filePath, nodes }) =>
    [...listGestureFaults(nodes), ...listCallFaults(nodes, workletNames)].map(
      (fault) => `${filePath}: ${fault}`,
    ),
  );
}
