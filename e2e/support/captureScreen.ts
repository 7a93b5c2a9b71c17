import path from 'node:path';

import {expect} from '@playwright/test';
import type {CDPSession, Page} from '@playwright/test';

import {findInaccessibleControls} from './accessibility';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const TRANSITION_DURATION_MS = 500;

export const DISPLAYS = [
  {name: 'phone', width: 390, height: 844, insets: {top: 47, bottom: 34}},
  {name: 'small', width: 320, height: 640, insets: {top: 24, bottom: 0}},
  {name: 'tablet', width: 1180, height: 820, insets: {top: 24, bottom: 20}},
  {
    name: 'landscape',
    width: 844,
    height: 390,
    insets: {left: 47, right: 47, bottom: 21},
  },
] as const;

type Display = (typeof DISPLAYS)[number];

const VARIANTS = DISPLAYS.flatMap(display =>
  (['light', 'dark'] as const).map(colorScheme => ({
    name: `${display.name}-${colorScheme}`,
    display,
    colorScheme,
  })),
).filter(({name}) => name !== 'landscape-dark');

function selectVariants(): typeof VARIANTS {
  const filter = process.env.VARIANTS ?? '';
  const variants = VARIANTS.filter(({name}) =>
    filter.split(',').some(part => name.includes(part)),
  );
  if (variants.length === 0) {
    throw new Error(
      `VARIANTS=${filter} matches none of ${VARIANTS.map(({name}) => name).join(', ')}`,
    );
  }
  return variants;
}

export async function emulateDisplay(
  page: Page,
  session: CDPSession,
  {width, height, insets}: Display,
): Promise<void> {
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize({width, height});
}

/** Call it before the first page load: the app reads the insets only at start and on a resize. */
export async function emulatePhone(page: Page): Promise<void> {
  await emulateDisplay(
    page,
    await page.context().newCDPSession(page),
    DISPLAYS[0],
  );
}

async function captureVariants(
  page: Page,
  name: string,
  variants: typeof VARIANTS,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const inaccessibleControls = new Set<string>();
  // A phone has no hover state.
  await page.mouse.move(0, 0);

  for (const variant of variants) {
    await emulateDisplay(page, session, variant.display);
    await page.emulateMedia({colorScheme: variant.colorScheme});
    // Animations run in JavaScript, where Playwright can neither observe nor finish them.
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`),
    });
    for (const control of await findInaccessibleControls(page)) {
      inaccessibleControls.add(control);
    }
  }

  await page.emulateMedia({colorScheme: 'light'});
  expect
    .soft(
      [...inaccessibleControls],
      `controls without a role or a name in ${name}`,
    )
    .toEqual([]);
}

/**
 * Writes the current screen to `screenshots/<name>.<display>-<colorScheme>.png` in each variant,
 * and fails the test if a control on it has no role or no accessible name.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await captureVariants(page, name, selectVariants());
  await emulatePhone(page);
}

/** Like `captureScreen`, on the tablet only: a smaller window moves the detail pane to its own screen. */
export async function captureTwoPanes(page: Page, name: string): Promise<void> {
  const variants = selectVariants().filter(
    ({display}) => display.name === 'tablet',
  );
  await captureVariants(page, name, variants);
}
