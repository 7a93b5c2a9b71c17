import {buildAsset} from '../../test/factories';
import {runInTimeZone} from '../../test/timeZone';
import {
  assetFormSchema,
  getAssetFormValues,
  isInventoryNoUsed,
} from './assetForm';
import {validateForm} from './validation';

test('requires only a name, an inventory number and a site', () => {
  expect(validateForm(assetFormSchema, getAssetFormValues(undefined))).toEqual({
    name: 'Enter a name of at least 2 characters.',
    inventoryNo: 'Enter the inventory number.',
    siteId: 'Choose a site.',
  });
});

test('turns blank optional fields into null', () => {
  const values = {
    ...getAssetFormValues(buildAsset()),
    serial: ' ',
    purchasePrice: '',
    notes: '\n',
  };

  expect(assetFormSchema.parse(values)).toMatchObject({
    serial: null,
    purchasePrice: null,
    notes: null,
  });
});

test.each(['en-US', 'de-DE'])(
  'keeps a price above 1,000 through three edits of the notes in %s',
  locale => {
    let asset = buildAsset({purchasePrice: '2349.90'});

    for (const notes of ['first', 'second', 'third']) {
      asset = {
        ...asset,
        ...assetFormSchema.parse({...getAssetFormValues(asset, locale), notes}),
      };
    }

    expect(asset.purchasePrice).toBe('2349.90');
  },
);

test.each(['Etc/GMT+8', 'Pacific/Tongatapu'])(
  'keeps the purchase date in the time zone %s',
  timeZone => {
    const asset = buildAsset({purchaseDate: '2026-11-01'});

    const fields = runInTimeZone(timeZone, () =>
      assetFormSchema.parse(getAssetFormValues(asset)),
    );

    expect(fields.purchaseDate).toBe('2026-11-01');
  },
);

describe('isInventoryNoUsed', () => {
  const assets = [buildAsset({id: 'existing', inventoryNo: 'LT-0420'})];

  test('ignores case and surrounding spaces', () => {
    expect(
      isInventoryNoUsed(assets, {id: 'new', inventoryNo: ' lt-0420 '}),
    ).toBe(true);
  });

  test('distinguishes leading zeros', () => {
    expect(isInventoryNoUsed(assets, {id: 'new', inventoryNo: 'LT-420'})).toBe(
      false,
    );
  });

  test('lets an asset keep its own number', () => {
    expect(
      isInventoryNoUsed(assets, {id: 'existing', inventoryNo: 'LT-0420'}),
    ).toBe(false);
  });
});
