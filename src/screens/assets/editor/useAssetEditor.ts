import {useSnackbar} from '../../../components/states/useSnackbar';
import {
  assetFormSchema,
  type AssetFormValues,
  getAssetFormValues,
  isInventoryNoUsed,
} from '../../../domain/assetForm';
import type {FieldMessages} from '../../../domain/validation';
import {
  type RecordEditor,
  useRecordEditor,
} from '../../../hooks/useRecordEditor';
import {useRecords} from '../../../hooks/useRecords';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {describeErrorCode} from '../../../utils/errorText';

export function useAssetEditor(
  assetId: string | undefined,
): RecordEditor<AssetFormValues> {
  const navigation = useWorkspaceNavigation();
  const showSnackbar = useSnackbar();
  const assets = useRecords('assets');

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
    if (assetId === undefined) {
      navigation.replace('AssetDetail', {assetId: savedId});
    } else {
      navigation.goBack();
    }
  }

  return useRecordEditor({
    resource: 'assets',
    recordId: assetId,
    schema: assetFormSchema,
    getValues: getAssetFormValues,
    validate: validateInventoryNo,
    onSaved: showDetail,
  });
}
