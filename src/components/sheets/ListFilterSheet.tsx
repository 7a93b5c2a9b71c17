import {useState} from 'react';
import type {ReactElement} from 'react';

import {ActionButton} from '../controls/ActionButton';
import {ButtonRow} from '../controls/ButtonRow';
import {useIsLandscapePhone} from '../layout/panes';
import {BottomSheet} from './BottomSheet';
import type {SheetProps} from './BottomSheet';
import {FilterPanes} from './FilterPanes';
import type {FilterSection} from './FilterPanes';
import {useCloseThen} from './useCloseThen';

export type {FilterSection};

interface Props<Filter> extends SheetProps {
  value: Filter;
  /** The filter that "Clear all" selects. */
  clearedValue: Filter;
  onApply: (filter: Filter) => void;
  sections: readonly FilterSection<Filter>[];
  /** `onPress` is called after the sheet has closed. */
  extraAction?: {label: string; onPress: (draft: Filter) => void};
}

/** Edits a copy of `value`, which reaches the list only on Apply. */
export function ListFilterSheet<Filter extends object>({
  value,
  clearedValue,
  onApply,
  sections,
  extraAction,
  ...props
}: Props<Filter>): ReactElement {
  const [editedValue, setEditedValue] = useState<Filter>();
  const {closeThen, sheetProps} = useCloseThen({
    ...props,
    onClosed: () => {
      setEditedValue(undefined);
      props.onClosed?.();
    },
  });
  const isLandscapePhone = useIsLandscapePhone();
  const draft = editedValue ?? value;
  const activeCount = sections.filter(section =>
    section.isActive(draft),
  ).length;

  function applyDraft(): void {
    onApply(draft);
    sheetProps.onDismiss();
  }

  const extraButton = extraAction && (
    <ActionButton
      variant="tonal"
      label={extraAction.label}
      onPress={() => closeThen(() => extraAction.onPress(draft))}
    />
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={activeCount > 0 ? `Filters (${activeCount})` : 'Filters'}
      action={{label: 'Clear all', onPress: () => setEditedValue(clearedValue)}}
      isScrollable={false}
      footer={
        <ButtonRow>
          <ActionButton
            variant="neutral"
            label="Cancel"
            onPress={sheetProps.onDismiss}
          />
          {isLandscapePhone && extraButton}
          <ActionButton label="Apply" onPress={applyDraft} />
        </ButtonRow>
      }>
      <FilterPanes
        sections={sections}
        draft={draft}
        onChange={setEditedValue}
      />
      {!isLandscapePhone && extraButton}
    </BottomSheet>
  );
}
