import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../e2e/support/fixtures.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const ANIMATION_DURATION_MS = 700;
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

/** Saves the screen as `screenshots/<project>/<name>.png`, and checks its labels and contrast. */
export async function captureScreen({ page }, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${test.info().project.name}/${name}.png` });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .withRules(AXE_RULES)
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(problems, name).toEqual([]);
}
