import {useContext} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  MAX_CONTENT_WIDTH,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../config/metrics';
import {Typography} from '../content/Typography';
import {IconAction} from '../controls/IconAction';
import type {IconActionProps} from '../controls/IconAction';
import {HeaderSurface} from './HeaderSurface';
import {PaneContext} from './panes';
import {useGoBack} from './useGoBack';

const LEADING_BUTTONS = {
  back: {icon: 'arrow-left', label: 'Back'},
  close: {icon: 'close', label: 'Close'},
  none: undefined,
} as const;

export interface ScreenHeaderProps {
  title?: string;
  leading?: keyof typeof LEADING_BUTTONS;
  actions?: readonly IconActionProps[];
  /** Shown below the title, inside the blue area. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  actions,
  headerContent,
}: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  const isInDetailPane = useContext(PaneContext) === 'detail';
  const leadingButton = isInDetailPane ? undefined : LEADING_BUTTONS[leading];
  return (
    <HeaderSurface>
      <View style={[styles.row, isInDetailPane && styles.paneRow]}>
        {leadingButton && (
          <IconAction {...leadingButton} color="onHeader" onPress={goBack} />
        )}
        {title !== undefined && (
          <Typography
            role="heading"
            variant="title"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={[styles.title, !leadingButton && styles.indentedTitle]}>
            {title}
          </Typography>
        )}
        {actions?.map(action => (
          <IconAction key={action.label} {...action} color="onHeader" />
        ))}
      </View>
      {headerContent ? (
        <View style={styles.content}>{headerContent}</View>
      ) : null}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: spacing.small,
    paddingHorizontal: 4,
  },
  // Equals the height of the TabHeader beside it.
  paneRow: {marginTop: 6, marginBottom: spacing.card},
  title: {flex: 1, marginHorizontal: 4},
  indentedTitle: {marginStart: spacing.row},
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.card,
  },
});
