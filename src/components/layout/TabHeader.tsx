import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import {Avatar} from '../content/Avatar';
import {Icon} from '../content/Icon';
import {Typography} from '../content/Typography';
import {ListFilterButton} from '../controls/ListFilterButton';
import type {ListFilterButtonProps} from '../controls/ListFilterButton';
import {OpacityPressable} from '../controls/OpacityPressable';
import {SearchField} from '../controls/SearchField';
import type {SearchFieldProps} from '../controls/SearchField';
import {HeaderSurface} from './HeaderSurface';
import {useIsLandscapePhone} from './panes';

export interface TabHeaderProps {
  title: string;
  workspaceName: string;
  userName: string;
  onWorkspacePress: () => void;
  onAvatarPress: () => void;
  search?: SearchFieldProps;
  filter?: ListFilterButtonProps;
}

export function TabHeader({
  title,
  workspaceName,
  userName,
  onWorkspacePress,
  onAvatarPress,
  search,
  filter,
}: TabHeaderProps): ReactElement {
  const isSingleRow = useIsLandscapePhone();
  return (
    <HeaderSurface isTall={search !== undefined}>
      <View style={[styles.header, isSingleRow && styles.singleRow]}>
        <View style={[styles.row, isSingleRow && styles.singleRowTitle]}>
          <View style={styles.fill}>
            <OpacityPressable
              aria-label={`${workspaceName}, switch workspace`}
              onPress={onWorkspacePress}
              style={styles.workspace}>
              <Typography
                variant="chip"
                color="onHeaderVariant"
                numberOfLines={1}
                style={styles.workspaceName}>
                {workspaceName}
              </Typography>
              <Icon name="chevron-down" size={16} color="onHeaderVariant" />
            </OpacityPressable>
            <Typography
              role="heading"
              variant="tabTitle"
              color="onHeader"
              maxFontSizeMultiplier={1.5}>
              {title}
            </Typography>
          </View>
          <OpacityPressable
            aria-label={`Account of ${userName}`}
            onPress={onAvatarPress}
            style={styles.avatar}>
            <Avatar name={userName} tone="header" />
          </OpacityPressable>
        </View>
        {search && (
          <View style={[styles.row, isSingleRow && styles.singleRowSearch]}>
            <View style={styles.fill}>
              <SearchField {...search} tone="header" />
            </View>
            {filter && <ListFilterButton {...filter} />}
          </View>
        )}
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.row,
    paddingTop: 4,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.card,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  singleRow: {flexDirection: 'row'},
  singleRowTitle: {flex: 2, flexDirection: 'row-reverse', gap: spacing.row},
  singleRowSearch: {flex: 3},
  fill: {flex: 1},
  // The touch target extends down over the title.
  workspace: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '100%',
    minWidth: 96,
    marginBottom: -30,
    paddingBottom: 30,
  },
  workspaceName: {flexShrink: 1},
  avatar: {margin: -6, padding: 6},
});
