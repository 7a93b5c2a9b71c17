import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {BottomSheet} from '../sheets/BottomSheet';
import type {SheetController} from '../sheets/useSheet';
import type {FieldProps} from './FieldFrame';
import {PickerField} from './PickerField';

interface Props extends FieldProps {
  sheet: SheetController;
  valueText: string | undefined;
  placeholder?: string;
  /** The sheet's content. It is mounted only while the sheet is open. */
  children: ReactNode;
}

export function SheetField({
  sheet,
  placeholder = 'Choose',
  children,
  ...fieldProps
}: Props): ReactElement {
  return (
    <View>
      <PickerField
        {...fieldProps}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={sheet.open}
      />
      <BottomSheet
        {...sheet.props}
        title={fieldProps.label}
        action={{label: 'Cancel', onPress: sheet.close}}
        isScrollable={false}>
        {children}
      </BottomSheet>
    </View>
  );
}
