// Builds the production bundle of each platform as a release build does, without a native SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 8_000_000;
const HERMESC_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

/** The bundles are only inspected, so the address need not exist. */
const PLACEHOLDER_API_URL = 'https://api.dahara.invalid';

function buildBundle(platform: string, bundlePath: string, outputDirectory: string): void {
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': outputDirectory,
  };
  execFileSync('npx', ['expo', 'export:embed', ...Object.entries(options).flat()], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL },
  });
}

function assertNoDevSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // Sources are relative to the project root. If that changed, the filter below would match nothing.
  if (!sources.includes('/index.js')) throw new Error(`${bundlePath}.map does not list /index.js`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains files from dev/: ${devSources.join(', ')}`);
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string, bytecodePath: string): number {
  // As in a release, -output-source-map moves the debug information out of the bytecode.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return statSync(bytecodePath).size;
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath, outputDirectory);
  assertNoDevSources(bundlePath);
  const sizeBytes = compileBytecode(bundlePath, `${outputDirectory}/index.hbc`);
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`${platform} bytecode has ${sizeBytes} bytes, over ${MAX_BYTECODE_BYTES}`);
  }
}
