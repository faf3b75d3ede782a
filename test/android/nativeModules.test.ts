import { readdirSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { generateJavaSpecs } from './generateJavaSpecs';
import { PROJECT_DIRECTORY, readProjectFile } from './projectFiles';
import { parseAbstractMethods, parseOverrides } from './signatures';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/sconce/panel';

const javaSpecs = generateJavaSpecs();
const moduleNames = readdirSync(
  path.join(PROJECT_DIRECTORY, codegenConfig.jsSrcsDir),
).map(fileName => fileName.replace(/^Native|\.ts$/g, ''));

describe.each(moduleNames)('%sModule', moduleName => {
  const specName = `Native${moduleName}Spec`;
  const kotlinSource = readProjectFile(
    `${KOTLIN_DIRECTORY}/modules/${moduleName}Module.kt`,
  );

  test('extends its generated spec', () => {
    expect(kotlinSource).toMatch(new RegExp(`:\\s+${specName}\\(context\\)`));
  });

  test('overrides each spec method with the generated signature', () => {
    const expectedSignatures = parseAbstractMethods(
      javaSpecs[`${specName}.java`],
    );

    expect(expectedSignatures).not.toHaveLength(0);
    expect(parseOverrides(kotlinSource)).toEqual(expectedSignatures);
  });

  test('is registered in SconcePackage', () => {
    expect(
      readProjectFile(`${KOTLIN_DIRECTORY}/modules/SconcePackage.kt`),
    ).toContain(`${specName}.NAME to ::${moduleName}Module`);
  });
});

test('the JNI symbol matches the external function of TimeZoneReceiver', () => {
  const kotlinSource = readProjectFile(
    `${KOTLIN_DIRECTORY}/TimeZoneReceiver.kt`,
  );
  const functionName = kotlinSource.match(/external fun (\w+)/)?.[1];

  expect(
    readProjectFile('android/app/src/main/jni/src/TimeZoneReceiver.cpp'),
  ).toContain(`Java_app_sconce_panel_TimeZoneReceiver_${functionName}(`);
});
