import type {ReactElement} from 'react';
import {View} from 'react-native';

import {HeadingRow} from '../content/HeadingRow';
import {Typography} from '../content/Typography';
import type {Action} from '../controls/Action';
import {sheetStyles} from './sheetStyles';

/** The heading does not scroll, so a long record name must not fill the sheet. */
const MAX_LINE_COUNT = 3;

interface Props {
  title: string;
  subtitle?: string;
  action?: Action;
}

export function SheetHeading({title, subtitle, action}: Props): ReactElement {
  return (
    <View style={sheetStyles.gutter}>
      <HeadingRow
        variant="title"
        title={title}
        maxLineCount={MAX_LINE_COUNT}
        action={action}
      />
      {subtitle !== undefined && (
        <Typography color="onSurfaceVariant" numberOfLines={MAX_LINE_COUNT}>
          {subtitle}
        </Typography>
      )}
    </View>
  );
}
