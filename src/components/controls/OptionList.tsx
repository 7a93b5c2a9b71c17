import {useDeferredValue, useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FlatList} from 'react-native-actions-sheet';

import {spacing} from '../../config/metrics';
import {foldText} from '../../domain/text';
import {Typography} from '../content/Typography';
import type {Option} from './Option';
import {SearchField} from './SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

export interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  /** Shows the search field for a short list too. */
  searchPlaceholder?: string;
  renderFooter?: (searchText: string) => ReactElement;
}

interface Props<Value extends string> extends OptionListProps<Value> {
  /** A first row that is hidden during a search. */
  header?: ReactElement;
  renderOption: (option: Option<Value>) => ReactElement;
}

function useMatchingOptions<Value extends string>(
  options: readonly Option<Value>[],
  searchText: string,
): readonly Option<Value>[] {
  const term = foldText(useDeferredValue(searchText));
  const searchKeys = useMemo(
    () =>
      options.map(({label, description}) =>
        foldText([label, description].join('\n')),
      ),
    [options],
  );
  return useMemo(
    () => options.filter((_option, index) => searchKeys[index]?.includes(term)),
    [options, searchKeys, term],
  );
}

/** A virtualized, searchable list. It must be rendered inside a BottomSheet. */
export function OptionList<Value extends string>({
  options,
  searchPlaceholder,
  header,
  renderOption,
  renderFooter,
}: Props<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = useMatchingOptions(options, searchText.trim());
  const isSearchable =
    searchPlaceholder !== undefined ||
    options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  return (
    <View style={[styles.container, isSearchable && styles.searchable]}>
      {isSearchable && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={searchPlaceholder ?? 'Search'}
        />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => option.value}
        renderItem={({item}) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={searchText === '' ? header : undefined}
        ListEmptyComponent={
          <Typography color="onSurfaceVariant" style={styles.emptyText}>
            {options.length === 0
              ? 'Nothing to choose from yet.'
              : 'Nothing matches your search.'}
          </Typography>
        }
      />
      {renderFooter?.(searchText.trim())}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1, gap: spacing.row},
  // A constant height keeps the search field in position while the matches change.
  searchable: {height: 480},
  emptyText: {paddingVertical: spacing.gutter, textAlign: 'center'},
});
