import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** These bundles are a check and are not shipped. The `.invalid` domain never resolves. */
const PLACEHOLDER_API_BASE_URL = 'https://api.brushbook.invalid';

const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    env: { API_BASE_URL: PLACEHOLDER_API_BASE_URL, ...process.env },
    stdio: 'inherit',
  });
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(source => DEVELOPMENT_DIRECTORIES.some(name => source.startsWith(name + path.sep)));

  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources: ${developmentSources.join(', ')}`);
  }
}

/** Returns the path of the bytecode file. */
function buildBytecode(platform: string): string {
  const bundlePath = path.join(BUILD_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(BUILD_DIRECTORY, `${platform}.hbc`);

  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);

  const hermescOptions = ['-O', '-output-source-map', '-emit-binary', '-w'];
  runCommand(HERMESC_PATH, [...hermescOptions, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function generateNativeCode(): void {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen');
  rmSync(outputDirectory, { recursive: true, force: true });
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
}

mkdirSync(BUILD_DIRECTORY, { recursive: true });
generateNativeCode();
const bytecodePaths = ['android', 'ios'].map(buildBytecode);

for (const bytecodePath of bytecodePaths) {
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${path.relative(PROJECT_ROOT, bytecodePath)}: ${megabytes} MB`);
}
