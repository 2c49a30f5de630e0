// Builds the release bundle of each platform with Metro and compiles it to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 4_000_000;

/** @type {Partial<Record<NodeJS.Platform, string>>} */
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  // The options match the native release builds, which leave minification to hermesc.
  const metroOptions = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --assets-dest ${OUTPUT_DIRECTORY}/${platform}-assets`;
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...metroOptions.split(' ')],
    { stdio: 'inherit' },
  );
  execFileSync(
    hermescPath,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(3)} MB`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
}
