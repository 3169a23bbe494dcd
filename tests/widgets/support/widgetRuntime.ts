import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

const BUILD_SCRIPT_PATH = 'node_modules/expo-widgets/scripts/build-bundle.mjs';

function buildRuntimeBundle(platform) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'runtime.bundle');
  try {
    const env = { ...process.env, NODE_ENV: 'production', NODE_BINARY: process.execPath, EXPO_OFFLINE: '1' };
    execFileSync(process.execPath, [BUILD_SCRIPT_PATH, process.cwd(), platform, bundlePath], {
      env,
      stdio: 'pipe',
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/**
 * Loads the bundle that expo-widgets ships inside the widget, in a context of its own. The returned function
 * evaluates a layout's source text there and returns the tree that native code receives.
 */
export function loadWidgetRuntime(platform) {
  const context = vm.createContext({ console });
  vm.runInContext(buildRuntimeBundle(platform), context);

  return (layout, props, { nowMs, ...environment }) => {
    vm.runInContext(`Date.now = () => ${nowMs}; globalThis.__expoWidgetLayout = (${layout});`, context);
    return context.__expoWidgetRender(props, environment);
  };
}

export function listChildren(node) {
  return [node.props.children].flat().filter((child) => child?.type);
}

export function listNodes(node) {
  return [node, ...listChildren(node).flatMap(listNodes)];
}

export function listTexts(tree) {
  return listNodes(tree).flatMap((node) => node.props.text || []);
}

export function listModifiers(tree) {
  return listNodes(tree).flatMap((node) => node.props.modifiers ?? []);
}

export function listUrls(tree) {
  return [
    ...listModifiers(tree).flatMap((modifier) => modifier.url ?? []),
    ...listNodes(tree).flatMap((node) => node.props.destination ?? []),
  ];
}
