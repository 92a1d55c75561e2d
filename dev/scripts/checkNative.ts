// The steps of a native build that need no SDK: autolinking and React Native's code generation.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

const CODEGEN_DIRECTORY = 'build/codegen';

const { dependencies }: { dependencies: Record<string, string> } = JSON.parse(
  readFileSync('package.json', 'utf8'),
);

function runAutolinking(...args: string[]): string {
  return execFileSync('npx', ['expo-modules-autolinking', ...args], { encoding: 'utf8' });
}

function hasNativeCode(packageName: string): boolean {
  const directory = `node_modules/${packageName}`;
  return (
    existsSync(`${directory}/android/build.gradle`) ||
    readdirSync(directory).some((name) => name.endsWith('.podspec'))
  );
}

/** Gradle and CocoaPods run the same two commands. */
function listLinkedPackages(platform: string): string[] {
  const options = ['--platform', platform, '--json'];
  const reactNativeConfig = JSON.parse(runAutolinking('react-native-config', ...options));
  const expoModules: { packageName: string }[] = JSON.parse(
    runAutolinking('resolve', ...options),
  ).modules;
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoModules.map((module) => module.packageName),
  ];
}

function checkAutolinking(platform: string): void {
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasNativeCode(name) && !linkedPackages.includes(name),
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: ${new Set(linkedPackages).size} packages autolinked`);
}

function checkCodegen(): void {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  const options = ['--path', '.', '--targetPlatform', 'all', '--outputPath', CODEGEN_DIRECTORY];
  execFileSync(process.execPath, [script, ...options], { stdio: ['ignore', 'ignore', 'inherit'] });
  console.log(`codegen: ${readdirSync(CODEGEN_DIRECTORY, { recursive: true }).length} entries`);
}

/** A build links one version of a native module, which the other version's JavaScript then calls. */
function checkDuplicates(): void {
  const { duplicates }: { duplicates: { name: string }[] } = JSON.parse(
    runAutolinking('verify', '--json'),
  );
  if (duplicates.length > 0) {
    throw new Error(`Installed more than once: ${duplicates.map(({ name }) => name).join(', ')}`);
  }
}

checkDuplicates();
checkAutolinking('android');
checkAutolinking('ios');
checkCodegen();
