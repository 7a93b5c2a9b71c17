import type {ReactElement} from 'react';

import {MultiChoiceList} from '../../../components/controls/MultiChoiceList';
import {createOptions} from '../../../components/controls/Option';
import type {SheetProps} from '../../../components/sheets/BottomSheet';
import {createChoiceSection} from '../../../components/sheets/createChoiceSection';
import {ListFilterSheet} from '../../../components/sheets/ListFilterSheet';
import type {FilterSection} from '../../../components/sheets/ListFilterSheet';
import {EMPTY_ASSET_FILTER} from '../../../domain/assetFilter';
import type {AssetFilter} from '../../../domain/assetFilter';
import {ASSET_STATUS_LABELS} from '../../../domain/assetStatus';
import {
  useCategoryOptions,
  useContractOptions,
  useSiteOptions,
} from '../../pickers/recordOptions';

const STATUS_OPTIONS = createOptions(ASSET_STATUS_LABELS);

const STATUS_SECTION: FilterSection<AssetFilter> = {
  title: 'Status',
  isActive: draft => draft.statuses.length > 0,
  renderPane: (draft, updateDraft) => (
    <MultiChoiceList
      options={STATUS_OPTIONS}
      values={draft.statuses}
      onChange={statuses => updateDraft({statuses})}
    />
  ),
};

interface Props extends SheetProps {
  value: AssetFilter;
  onApply: (filter: AssetFilter) => void;
}

export function AssetFilterSheet(props: Props): ReactElement {
  const siteOptions = useSiteOptions();
  const contractOptions = useContractOptions();
  const typeOptions = useCategoryOptions('asset');
  const sections: FilterSection<AssetFilter>[] = [
    createChoiceSection('Site', 'siteId', siteOptions),
    createChoiceSection('Contract', 'contractId', contractOptions),
    STATUS_SECTION,
    createChoiceSection('Type', 'typeCategoryId', typeOptions),
  ];
  return (
    <ListFilterSheet
      {...props}
      clearedValue={{...EMPTY_ASSET_FILTER, text: props.value.text}}
      sections={sections}
    />
  );
}
