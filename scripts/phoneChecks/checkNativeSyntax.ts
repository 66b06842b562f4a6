import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Language, Parser } from 'web-tree-sitter';
import type { Node } from 'web-tree-sitter';
import {
  ANDROID_SOURCE_PATH,
  findFiles,
  IOS_SOURCE_PATH,
  ROOT_PATH,
} from '../projectPaths';
import { parseXml } from './parseXml';

const GRAMMARS_PATH = path.join(
  ROOT_PATH,
  'node_modules/tree-sitter-wasms/out',
);
const GRAMMARS = { kotlin: /\.kt$/, swift: /\.swift$/, objc: /\.mm$/ };
const XML_PATTERN = /\.(xml|plist|storyboard|xcprivacy)$/;

/** tree-sitter has no Objective-C++ grammar, so the C++ names of `getTurboModule:` are masked. */
const CPP_NAME_PATTERN = /std::\w+<[\w:]+>|const facebook::[\w:]+ &/g;

function findNativeFiles(pattern: RegExp): string[] {
  return [ANDROID_SOURCE_PATH, IOS_SOURCE_PATH].flatMap((directoryPath) =>
    findFiles(directoryPath, pattern),
  );
}

function findInnermostError(node: Node): Node {
  const child = node.children.find((candidate) => candidate?.hasError);
  return child ? findInnermostError(child) : node;
}

function checkSourceFile(parser: Parser, filePath: string): string[] {
  const source = readFileSync(filePath, 'utf8').replace(
    CPP_NAME_PATTERN,
    'CppName',
  );
  const root = parser.parse(source)?.rootNode;
  if (root && !root.hasError) {
    return [];
  }
  const rowIndex = root ? findInnermostError(root).startPosition.row : 0;
  return [
    `${path.relative(ROOT_PATH, filePath)}:${rowIndex + 1}: syntax error`,
  ];
}

function checkXmlFile(filePath: string): string[] {
  try {
    parseXml(readFileSync(filePath, 'utf8'));
    return [];
  } catch (error) {
    return [`${path.relative(ROOT_PATH, filePath)}: ${String(error)}`];
  }
}

/** Checks syntax only; types and imports need the platform SDKs. */
export async function checkNativeSyntax(): Promise<string[]> {
  await Parser.init();
  const parser = new Parser();
  const problems = findNativeFiles(XML_PATTERN).flatMap(checkXmlFile);
  for (const [name, pattern] of Object.entries(GRAMMARS)) {
    const grammarPath = path.join(GRAMMARS_PATH, `tree-sitter-${name}.wasm`);
    parser.setLanguage(await Language.load(grammarPath));
    problems.push(
      ...findNativeFiles(pattern).flatMap((filePath) =>
        checkSourceFile(parser, filePath),
      ),
    );
  }
  return problems;
}
