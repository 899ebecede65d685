/** Checks what can be checked of the native projects without the Android and iOS SDKs. */

import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build/codegen';
const BINDING_DIRECTORY = 'native/ring-detector/binding';
const REACT_COMMON = 'node_modules/react-native/ReactCommon';
const APP_SPECS_DIRECTORY = `${OUTPUT_DIRECTORY}/ios/build/generated/ios/ReactCodegen`;
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

interface NativeDependency {
  name: string;
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function listNativeDependencies(): NativeDependency[] {
  const output = execFileSync('npx', ['react-native', 'config'], { encoding: 'utf8' });
  const config = JSON.parse(output) as { dependencies: Record<string, NativeDependency> };
  return Object.values(config.dependencies);
}

function checkAutolinking(dependencies: NativeDependency[]): void {
  for (const { name, platforms } of dependencies) {
    if (!platforms.android || !platforms.ios) {
      throw new Error(`${name} does not autolink on both platforms.`);
    }
  }
  console.log(`${dependencies.length} libraries autolink on both platforms.`);
}

/** The app's manifest must declare or remove each permission that a library adds. */
function checkAndroidPermissions(dependencies: NativeDependency[]): void {
  const appManifest = readText(ANDROID_MANIFEST);
  for (const { name, platforms } of dependencies) {
    const mainDirectory = `${platforms.android?.sourceDir ?? ''}/src/main`;
    const manifests = listFileNames(mainDirectory, '.xml').map((fileName) =>
      readText(`${mainDirectory}/${fileName}`),
    );
    for (const permission of manifests.join('').match(/"android\.permission\.\w+"/g) ?? []) {
      if (!appManifest.includes(permission)) {
        throw new Error(`${name} adds ${permission}, which ${ANDROID_MANIFEST} does not list.`);
      }
    }
  }
  console.log('The Android manifest declares or removes each permission of a library.');
}

function listFileNames(directory: string, extension: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
}

function runCodegen(): void {
  rmSync(OUTPUT_DIRECTORY, { force: true, recursive: true });
  for (const platform of ['android', 'ios']) {
    const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
    execFileSync('node', [script, '-p', '.', '-t', platform, '-o', outputDirectory, '-s', 'app']);
  }
  console.log('Codegen ran for both platforms.');
}

function checkModuleRegistration(): void {
  const moduleNames = listFileNames('src/specs', '.ts').map((name) => name.replace('.ts', ''));
  for (const name of moduleNames) {
    const expectedTexts = {
      'android/app/src/main/jni/OnLoad.cpp': `${name}::kModuleName`,
      [`${APP_SPECS_DIRECTORY}/RCTModuleProviders.mm`]: `@"${name}": @"${name}Provider"`,
      [`${BINDING_DIRECTORY}/module_providers_ios.mm`]: `@implementation ${name}Provider`,
    };
    for (const [filePath, expectedText] of Object.entries(expectedTexts)) {
      if (!readText(filePath).includes(expectedText)) {
        throw new Error(`${filePath} does not register ${name}: expected ${expectedText}`);
      }
    }
  }
  console.log(`Both platforms register ${moduleNames.join(' and ')}.`);
}

function compileBinding(follyPrefix: string): void {
  const includeDirectories = [
    APP_SPECS_DIRECTORY,
    REACT_COMMON,
    `${REACT_COMMON}/callinvoker`,
    `${REACT_COMMON}/jsi`,
    `${REACT_COMMON}/react/nativemodule/core`,
    `${follyPrefix}/include`,
  ];
  const flags = [
    '-std=c++20',
    '-Wall',
    '-Werror',
    '-DGLOG_USE_GLOG_EXPORT',
    ...includeDirectories.flatMap((directory) => ['-isystem', directory]),
  ];
  for (const fileName of listFileNames(BINDING_DIRECTORY, '.cpp')) {
    const paths = [
      '-c',
      `${BINDING_DIRECTORY}/${fileName}`,
      '-o',
      `${OUTPUT_DIRECTORY}/${fileName}.o`,
    ];
    execFileSync(process.env.CXX ?? 'c++', [...flags, ...paths], { stdio: 'inherit' });
  }
  console.log("The binding compiles against React Native's headers.");
}

const follyPrefix = process.env.FOLLY_PREFIX;
if (!follyPrefix) {
  throw new Error('FOLLY_PREFIX must name an installation of Folly; see docs/device-builds.md.');
}
const dependencies = listNativeDependencies();
checkAutolinking(dependencies);
checkAndroidPermissions(dependencies);
runCodegen();
checkModuleRegistration();
compileBinding(follyPrefix);
