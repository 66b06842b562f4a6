import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  ANDROID_SOURCE_PATH,
  findFiles,
  IOS_SOURCE_PATH,
  ROOT_PATH,
} from '../projectPaths';
import { runReactNative } from './runReactNative';

const SPECS_PATH = path.join(ROOT_PATH, 'src/platform/native/specs');

/** Reads the matching files, with each run of whitespace reduced to a space. */
function readSources(directoryPath: string, pattern: RegExp): string[] {
  return findFiles(directoryPath, pattern).map((filePath) =>
    readFileSync(filePath, 'utf8').replace(/\s+/g, ' '),
  );
}

function checkAndroidModule(name: string, outputPath: string): string[] {
  const specName = `Native${name}Spec`;
  const [spec] = readSources(outputPath, new RegExp(`/${specName}\\.java$`));
  const sources = readSources(ANDROID_SOURCE_PATH, /\.kt$/);
  const implementation = sources.find((source) =>
    source.includes(`: ${specName}(`),
  );
  if (!spec || !implementation) {
    return [`${specName} has no ${spec ? 'Kotlin class' : 'generated class'}`];
  }
  const problems = [...spec.matchAll(/public abstract \w+ (\w+)\(/g)]
    .map(([, method = '']) => method)
    .filter((method) => !implementation.includes(`override fun ${method}(`))
    .map((method) => `Kotlin does not implement ${specName}.${method}`);
  if (!sources.some((source) => source.includes(`${specName}.NAME to `))) {
    problems.push(`${specName} is not registered in SparekeyPackage`);
  }
  return problems;
}

function checkIosModule(name: string, outputPath: string): string[] {
  const specName = `Native${name}Spec`;
  const className = `SPK${name}`;
  const [header = ''] = readSources(
    outputPath,
    /\/SparekeySpecs\/SparekeySpecs\.h$/,
  );
  const [providers = ''] = readSources(outputPath, /\/RCTModuleProviders\.mm$/);
  const [implementation] = readSources(
    IOS_SOURCE_PATH,
    new RegExp(`/${className}\\.mm$`),
  );
  const protocol = new RegExp(`@protocol ${specName} .*?@end`).exec(header);
  if (!protocol || !implementation) {
    return [
      `${specName} has no ${protocol ? `${className}.mm` : 'generated protocol'}`,
    ];
  }
  const problems = (protocol[0].match(/- \([^;]+/g) ?? [])
    .filter((declaration) => !implementation.includes(`${declaration} {`))
    .map((declaration) => `${className} does not implement ${declaration}`);
  if (!providers.includes(`@"${name}": @"${className}"`)) {
    problems.push(`${className} is not in codegenConfig.ios.modulesProvider`);
  }
  return problems;
}

/** Generates the native specs, then checks that each is implemented and registered. */
export function checkCodegen(outputPath: string): string[] {
  runReactNative([
    'codegen',
    '--platform=all',
    '--source=app',
    `--outputPath=${outputPath}`,
  ]);
  return findFiles(SPECS_PATH, /\.ts$/)
    .map((filePath) => path.basename(filePath, '.ts').replace(/^Native/, ''))
    .flatMap((name) => [
      ...checkAndroidModule(name, outputPath),
      // Codegen emits no iOS protocol for a module whose name ends in Android.
      ...(name.endsWith('Android') ? [] : checkIosModule(name, outputPath)),
    ]);
}
