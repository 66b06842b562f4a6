import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundle } from './phoneChecks/checkBundle';
import { checkCodegen } from './phoneChecks/checkCodegen';
import { checkNativeSyntax } from './phoneChecks/checkNativeSyntax';
import { checkPermissions } from './phoneChecks/checkPermissions';
import { checkXcodeProject } from './phoneChecks/checkXcodeProject';

/** Returns one message per problem. */
type Check = (outputPath: string) => string[] | Promise<string[]>;

const CHECKS: Record<string, Check> = {
  'native syntax': checkNativeSyntax,
  'Xcode project': checkXcodeProject,
  'Android permissions': checkPermissions,
  codegen: checkCodegen,
  'Android bundle': (outputPath) => checkBundle('android', outputPath),
  'iOS bundle': (outputPath) => checkBundle('ios', outputPath),
};

async function runChecks(): Promise<void> {
  const outputPath = mkdtempSync(path.join(tmpdir(), 'sparekey-check-'));
  try {
    for (const [name, check] of Object.entries(CHECKS)) {
      const problems = await check(outputPath);
      console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
      for (const problem of problems) {
        console.log(`  ${problem}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(outputPath, { recursive: true });
  }
}

void runChecks();
