import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';

import {spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {FilterSectionTab} from './FilterSectionTab';

const MIN_SIDE_BY_SIDE_WIDTH = 280;
const PANE_HEIGHT = 380;

export interface FilterSection<Filter> {
  title: string;
  isActive: (draft: Filter) => boolean;
  renderPane: (
    draft: Filter,
    updateDraft: (patch: Partial<Filter>) => void,
  ) => ReactNode;
}

interface Props<Filter> {
  sections: readonly FilterSection<Filter>[];
  draft: Filter;
  onChange: (draft: Filter) => void;
}

/** Section tabs beside the selected section's options, or above them at large font sizes. */
export function FilterPanes<Filter>({
  sections,
  draft,
  onChange,
}: Props<Filter>): ReactElement {
  const colors = useThemeColors();
  const {width, fontScale} = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH * fontScale;
  return (
    <View
      style={[
        styles.panes,
        isSideBySide && styles.row,
        {height: PANE_HEIGHT * fontScale},
      ]}>
      <View role="tablist">
        <ScrollView
          horizontal={!isSideBySide}
          keyboardShouldPersistTaps="handled">
          {sections.map((section, index) => (
            <FilterSectionTab
              key={section.title}
              title={section.title}
              isSelected={index === selectedIndex}
              hasActiveFilter={section.isActive(draft)}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </ScrollView>
      </View>
      <View
        key={selectedIndex}
        style={[
          styles.options,
          isSideBySide && styles.divider,
          {borderColor: colors.outlineVariant},
        ]}>
        {sections[selectedIndex]?.renderPane(draft, patch =>
          onChange({...draft, ...patch}),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flexShrink: 1, gap: spacing.row},
  row: {flexDirection: 'row'},
  options: {flex: 1},
  divider: {paddingStart: spacing.card, borderStartWidth: 1},
});
