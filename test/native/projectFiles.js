import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function listTrackedFiles(...pathspecs) {
  return execFileSync('git', ['ls-files', '--', ...pathspecs], { encoding: 'utf8' })
    .split('\n')
    .filter(Boolean);
}

export function runReactNativeCli(...args) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
  });
}
