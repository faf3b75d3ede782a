// Builds the release bundle and its bytecode with the options that Gradle uses.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 2_450_000;
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const HERMESC_PATH_BY_PLATFORM: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(projectDirectory, 'build');
const bundlePath = path.join(outputDirectory, 'index.android.bundle');
const sourceMapPath = `${bundlePath}.map`;
const bytecodePath = path.join(outputDirectory, 'index.android.hbc');

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
}

function writeBundle(): void {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
}

function compileBytecode(): void {
  const hermescPath = path.join(
    projectDirectory,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATH_BY_PLATFORM[process.platform],
  );
  runCommand(hermescPath, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

function findToolingSources(): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources
    .map(sourcePath => path.relative(projectDirectory, sourcePath))
    .filter(sourcePath =>
      TOOLING_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
    );
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function formatBytes(byteCount: number): string {
  return `${byteCount.toLocaleString('en-US')} bytes`;
}

mkdirSync(outputDirectory, { recursive: true });
writeBundle();
compileBytecode();

const bytecodeBytes = statSync(bytecodePath).size;
console.log(
  `Bytecode: ${formatBytes(bytecodeBytes)} (limit ${formatBytes(
    MAX_BYTECODE_BYTES,
  )})`,
);
if (bytecodeBytes > MAX_BYTECODE_BYTES) {
  reportFailure(
    `The bytecode exceeds the limit by ${formatBytes(
      bytecodeBytes - MAX_BYTECODE_BYTES,
    )}.`,
  );
}
for (const sourcePath of findToolingSources()) {
  reportFailure(`The release bundle contains the tooling file ${sourcePath}.`);
}
