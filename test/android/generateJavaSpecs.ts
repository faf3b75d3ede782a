import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { PROJECT_DIRECTORY } from './projectFiles';

function runNodeScript(args: string[]): void {
  execFileSync(process.execPath, args, { cwd: PROJECT_DIRECTORY });
}

/** Runs codegen as Gradle does. Returns each Java source by its file name. */
export function generateJavaSpecs(): Record<string, string> {
  const { javaPackageName } = codegenConfig.android;
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sconce-codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  const javaDirectory = path.join(
    outputDirectory,
    'java',
    ...javaPackageName.split('.'),
  );
  try {
    runNodeScript([
      'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      '--platform=android',
      schemaPath,
      codegenConfig.jsSrcsDir,
    ]);
    runNodeScript([
      'node_modules/react-native/scripts/generate-specs-cli.js',
      '--platform=android',
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${javaPackageName}`,
    ]);
    return Object.fromEntries(
      readdirSync(javaDirectory).map(fileName => [
        fileName,
        readFileSync(path.join(javaDirectory, fileName), 'utf8'),
      ]),
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
