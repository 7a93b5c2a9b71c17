import {findInaccessibleControls} from './support/accessibility';
import {expect, test} from './support/fixtures';

/** `npm run screenshots` applies the same check to every screen and state. */
const SCREENS = [
  {tab: 'Tickets', button: 'Core switch drops uplink', heading: 'Ticket #1042'},
  {tab: 'Tickets', button: 'New ticket', heading: 'New ticket'},
  {tab: 'Queries', button: 'New query', heading: 'New query'},
  {tab: 'Assets', button: 'New asset', heading: 'New asset'},
  {tab: 'More', button: 'Members', heading: 'Members'},
  {tab: 'More', button: 'Settings', heading: 'Settings'},
];

for (const {tab, button, heading} of SCREENS) {
  test(`every control on ${tab} and ${heading} has a role and a name`, async ({
    seededDevice: {page},
  }) => {
    await page.getByRole('tab', {name: tab}).click();
    await page.getByRole('button', {name: button}).waitFor();
    expect(await findInaccessibleControls(page)).toEqual([]);

    await page.getByRole('button', {name: button}).click();
    await page.getByRole('heading', {name: heading, exact: true}).waitFor();
    expect(await findInaccessibleControls(page)).toEqual([]);
  });
}
