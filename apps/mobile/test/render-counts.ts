// Observes commits through the hook of React DevTools. Import this module before the renderer.

const PERFORMED_WORK_FLAG = 1;
/** Function, class, `forwardRef` and `memo` components. */
const COMPONENT_TAGS = [0, 1, 11, 15];

/** Counts the components that rendered in the last commit, in the subtree of `fiber`. */
function countRenders(fiber): number {
  let count = COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK_FLAG ? 1 : 0;
  if (fiber.child === fiber.alternate?.child) return count;
  for (let child = fiber.child; child; child = child.sibling) count += countRenders(child);
  return count;
}

const devToolsHook = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: null };
globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = devToolsHook;

/** Calls `listener` with the number of rendered components after each commit during `action`. */
export async function observeCommits(
  action: () => Promise<unknown>,
  listener: (renderCount: number) => void,
) {
  devToolsHook.onCommitFiberRoot = (_, root) => listener(countRenders(root.current));
  await action();
  devToolsHook.onCommitFiberRoot = null;
}
