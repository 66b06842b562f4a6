// Usage: npm run screenshots -- [--variant NAME]... [--flow NAME]...
import { parseArgs } from 'node:util';
import { startPreview } from '../automation/startPreview';
import type { Preview } from '../automation/startPreview';
import { launch, lock, onboarding, settings } from './accessFlows';
import { exportPdf, restore } from './backupFlows';
import type { Flow } from './flow';
import { detail, form, list } from './serviceFlows';
import { scaleText, VARIANTS } from './variants';
import type { Variant } from './variants';

const FLOWS = {
  launch,
  onboarding,
  lock,
  list,
  form,
  detail,
  export: exportPdf,
  restore,
  settings,
};
const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_WAIT_MS = 400;
const KEYBOARD_HEIGHT = 260;

async function captureFlow(
  preview: Preview,
  variant: Variant,
  flow: Flow,
  pathPrefix: string,
): Promise<void> {
  const { viewport, insets, colorScheme, fontScale } = variant;
  const app = await preview.openApp({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
  });
  const { page } = app;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.reload();

  let stateCount = 0;
  await flow(app, async (stateName, { hasKeyboard = false } = {}) => {
    stateCount += 1;
    await page.setViewportSize({
      ...viewport,
      height: viewport.height - (hasKeyboard ? KEYBOARD_HEIGHT : 0),
    });
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await scaleText(page, fontScale);
    await page.screenshot({
      path: `${pathPrefix}-${String(stateCount).padStart(2, '0')}-${stateName}.png`,
    });
    await page.setViewportSize(viewport);
  });
  await page.close();
  console.log(`${pathPrefix}: ${stateCount} states`);
}

function selectEntries<Value>(
  record: Record<string, Value>,
  names?: string[],
): [string, Value][] {
  return Object.entries(record).filter(
    ([name]) => names?.includes(name) ?? true,
  );
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      variant: { type: 'string', multiple: true },
      flow: { type: 'string', multiple: true },
    },
  });
  const preview = await startPreview();
  try {
    for (const [variantName, variant] of selectEntries(
      VARIANTS,
      values.variant,
    )) {
      for (const [flowName, flow] of selectEntries(FLOWS, values.flow)) {
        await captureFlow(
          preview,
          variant,
          flow,
          `${OUTPUT_DIRECTORY}/${variantName}/${flowName}`,
        );
      }
    }
  } finally {
    await preview.stop();
  }
}

void captureScreenshots();
