// Loaded before React, which reports each commit to this hook, as it does for the React DevTools profiler.
const PERFORMED_WORK_FLAG = 1;

const commitListeners = new Set();

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) => commitListeners.forEach((listener) => listener(root.current)),
};

function visitRenderedFibers(fiber, visit) {
  if (fiber.flags & PERFORMED_WORK_FLAG) visit(fiber);
  // A subtree that React skipped still has the children of the previous commit.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) visitRenderedFibers(child, visit);
}

/** Returns the props of every render of the component `componentName` that `action` causes. */
export async function listRenders(componentName, action) {
  const renders = [];
  const listener = (rootFiber) =>
    visitRenderedFibers(rootFiber, (fiber) => {
      if (fiber.type?.name === componentName) renders.push(fiber.memoizedProps);
    });
  commitListeners.add(listener);
  await action();
  commitListeners.delete(listener);
  return renders;
}
