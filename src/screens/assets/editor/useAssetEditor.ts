import {useIsTwoPane} from '../../../components/layout/panes';
import {useSnackbar} from '../../../components/states/useSnackbar';
import {
  assetFormSchema,
  getAssetFormValues,
  isInventoryNoUsed,
} from '../../../domain/assetForm';
import type {AssetFormValues} from '../../../domain/assetForm';
import type {FieldMessages} from '../../../domain/validation';
import {useRecordEditor} from '../../../hooks/useRecordEditor';
import type {RecordEditor} from '../../../hooks/useRecordEditor';
import {useRecords} from '../../../hooks/useRecords';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {describeErrorCode} from '../../../utils/errorText';

export function useAssetEditor(
  assetId: string | undefined,
): RecordEditor<AssetFormValues> {
  const navigation = useWorkspaceNavigation();
  const showSnackbar = useSnackbar();
  const assets = useRecords('assets');
  const isTwoPane = useIsTwoPane();
  const activeSites = useRecords('sites').filter(({active}) => active);
  const onlySite = activeSites.length === 1 ? activeSites[0] : undefined;
  const isNew = assetId === undefined;

  function validateInventoryNo(
    {inventoryNo}: AssetFormValues,
    id: string,
  ): FieldMessages {
    return isInventoryNoUsed(assets, {id, inventoryNo})
      ? {inventoryNo: describeErrorCode('inventory_used')}
      : {};
  }

  function showDetail(savedId: string): void {
    showSnackbar('Asset saved');
    const params = {assetId: savedId};
    if (!isNew) {
      navigation.goBack();
    } else if (isTwoPane) {
      navigation.popTo('Home', {screen: 'Assets', params});
    } else {
      navigation.replace('AssetDetail', params);
    }
  }

  return useRecordEditor({
    resource: 'assets',
    recordId: assetId,
    schema: assetFormSchema,
    getValues: getAssetFormValues,
    presetValues: isNew && onlySite ? {siteId: onlySite.id} : undefined,
    validate: validateInventoryNo,
    onSaved: showDetail,
  });
}
