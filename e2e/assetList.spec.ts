import {openAssetsTab, pressInSheet} from './support/assets';
import {expect, test} from './support/fixtures';
import {getButton} from './support/tickets';

test('a filter shows all its matches after the list was scrolled far down', async ({
  api,
  openDevice,
}) => {
  const office = await api.createSite({name: 'Office', code: 'OF'});
  const depot = await api.createSite({name: 'Depot', code: 'DP'});
  for (let index = 0; index < 150; index++) {
    await api.createAsset({
      name: `Laptop ${index}`,
      inventoryNo: `LT-${index}`,
      siteId: index < 6 ? depot.id : office.id,
    });
  }
  const {page} = await openDevice();
  await openAssetsTab(page);
  await page.getByText('Laptop 2', {exact: true}).hover();
  await page.mouse.wheel(0, 9600);
  await expect(page.getByText(/^Laptop 1\d\d$/).first()).toBeVisible();

  await getButton(page, 'Filters').click();
  await page.getByRole('radio', {name: 'Depot'}).click();
  await pressInSheet(page, 'Apply');

  await expect(page.getByText(/^LT-\d+ /)).toHaveCount(6);
  await expect(page.getByText('LT-0 · Depot')).toBeInViewport();
  await expect(page.getByText('LT-5 · Depot')).toBeInViewport();
});
