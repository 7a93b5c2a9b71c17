import type {Option} from '../controls/Option';
import {SingleChoiceList} from '../controls/SingleChoiceList';
import type {FilterSection} from './FilterPanes';

/** Returns a filter section that sets `field` to one of `options`, or to null for any. */
export function createChoiceSection<
  Field extends string,
  Filter extends Record<Field, string | null>,
>(
  title: string,
  field: Field,
  options: readonly Option[],
): FilterSection<Filter> {
  return {
    title,
    isActive: draft => draft[field] !== null,
    renderPane: (draft, updateDraft) => (
      <SingleChoiceList
        options={options}
        emptyLabel={`Any ${title.toLowerCase()}`}
        value={draft[field]}
        onChange={value => updateDraft({...draft, [field]: value})}
      />
    ),
  };
}
