import type {Locator, Page} from '@playwright/test';

import {DISPLAYS, emulateDisplay} from './support/captureScreen';
import {expect, test} from './support/fixtures';
import {getButton} from './support/tickets';

const FOOTER_PADDING = 14;
const [PHONE] = DISPLAYS;

/** Returns the distance from the bottom of `element` to the bottom of the window. */
function getBottomGap(element: Element): number {
  return Math.round(innerHeight - element.getBoundingClientRect().bottom);
}

async function expectAtWindowBottom(
  footerButton: Locator,
  bottomInset: number = PHONE.insets.bottom,
): Promise<void> {
  await expect
    .poll(() => footerButton.evaluate(getBottomGap))
    .toBe(bottomInset + FOOTER_PADDING);
}

/** Opens a sheet that is taller than a phone in landscape, and returns a button of its footer. */
async function openTallSheet(page: Page): Promise<Locator> {
  await getButton(page, 'Filters').click();
  return getButton(page, 'Apply');
}

/** Opens a sheet that fits every display, and returns a button of its footer. */
async function openShortSheet(page: Page): Promise<Locator> {
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: 'Settings'}).click();
  await getButton(page, 'Sign out').click();
  return getButton(page, 'Cancel');
}

for (const [sheetSize, openSheet] of [
  ['tall', openTallSheet],
  ['short', openShortSheet],
] as const) {
  test(`a ${sheetSize} sheet stays at the bottom of each display`, async ({
    seededDevice: {page},
  }) => {
    const footerButton = await openSheet(page);
    const session = await page.context().newCDPSession(page);

    for (const display of [...DISPLAYS, PHONE]) {
      await emulateDisplay(page, session, display);
      await expectAtWindowBottom(footerButton, display.insets.bottom);
    }
  });
}

test('a sheet follows a resize without sliding in from off screen', async ({
  seededDevice: {page},
}) => {
  const footerButton = await openShortSheet(page);
  await expectAtWindowBottom(footerButton);
  const offScreenPositions = await footerButton.evaluateHandle(element => {
    const positions = new Set<number>();
    function recordPosition(): void {
      const {bottom} = element.getBoundingClientRect();
      if (bottom > innerHeight) {
        positions.add(Math.round(bottom));
      }
      requestAnimationFrame(recordPosition);
    }
    recordPosition();
    return positions;
  });

  await page.setViewportSize({width: PHONE.width, height: 600});
  await expectAtWindowBottom(footerButton);

  // The old position can last until the sheet is measured.
  expect(
    await offScreenPositions.evaluate(positions => positions.size),
  ).toBeLessThanOrEqual(1);
});
