import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'hourworth-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs a script of an installed package offline in `workingDirectory`, and throws with its output if it fails. */
export function runPackageScript(scriptPath, scriptArguments, workingDirectory) {
  const absolutePath = path.join(PROJECT_DIRECTORY, 'node_modules', scriptPath);
  const { status, stdout, stderr } = spawnSync(process.execPath, [absolutePath, ...scriptArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  if (status !== 0)
    throw new Error(`${scriptPath} ${scriptArguments.join(' ')} exited with ${status}:\n${stdout}${stderr}`);
}

export function runExpo(cliArguments, workingDirectory) {
  runPackageScript('expo/bin/cli', cliArguments, workingDirectory);
}
