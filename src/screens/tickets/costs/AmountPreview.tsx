import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Typography} from '../../../components/content/Typography';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {radii, spacing, TOUCH_TARGET_SIZE} from '../../../config/metrics';
import {useThemeColors} from '../../../config/theme';
import {calculateFormAmount} from '../../../domain/ticketForms';
import type {CostFormValues} from '../../../domain/ticketForms';
import {formatMoney} from '../../../utils/money';

export function AmountPreview({
  values,
}: {
  values: CostFormValues;
}): ReactElement {
  const colors = useThemeColors();
  const amount = calculateFormAmount(values);
  return (
    <FieldFrame label="Amount">
      <View style={[styles.box, {backgroundColor: colors.surfaceVariant}]}>
        <Typography
          aria-live="polite"
          variant="cardTitle"
          color={amount === null ? 'onSurfaceVariant' : 'onSurface'}>
          {amount === null ? '–' : formatMoney(amount, values.currency)}
        </Typography>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.row,
    borderRadius: radii.control,
  },
});
