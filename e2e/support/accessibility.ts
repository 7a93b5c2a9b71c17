import type {Page} from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

/** An icon's glyph is a private-use character, so it does not count as a name. */
const NAME_WITHOUT_WORDS = /^[^\p{L}\p{N}]*$/u;

/** Returns the HTML of each visible control that has no role or no accessible name. */
export function findInaccessibleControls(page: Page): Promise<string[]> {
  // react-native-web renders a pressable as a focusable element.
  const controlsWithoutRole = page.locator(
    ':is(div, span)[tabindex="0"]:not([role], [aria-hidden="true"], [aria-hidden="true"] *)',
  );
  return CONTROL_ROLES.reduce(
    (controls, role) =>
      controls.or(page.getByRole(role, {name: NAME_WITHOUT_WORDS})),
    controlsWithoutRole,
  )
    .filter({visible: true})
    .evaluateAll(elements =>
      elements.map(element =>
        element.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 300),
      ),
    );
}
