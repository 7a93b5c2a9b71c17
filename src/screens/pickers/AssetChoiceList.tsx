import type {ReactElement} from 'react';

import {SingleChoiceList} from '../../components/controls/SingleChoiceList';
import type {SingleChoiceListProps} from '../../components/controls/SingleChoiceList';
import {useAssetOptions} from './recordOptions';

/** Separate from AssetPicker, so that the inventory is sorted only when the sheet opens. */
export function AssetChoiceList(
  props: Omit<SingleChoiceListProps<string>, 'options'>,
): ReactElement {
  const options = useAssetOptions();
  return (
    <SingleChoiceList
      {...props}
      options={options}
      searchPlaceholder="Name, inventory no. or serial"
    />
  );
}
