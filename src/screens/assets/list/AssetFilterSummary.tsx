import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Typography} from '../../../components/content/Typography';
import {ChipRow} from '../../../components/controls/ChipRow';
import {RemovableChip} from '../../../components/controls/RemovableChip';
import {toggleValue} from '../../../components/controls/toggleValue';
import type {AssetFilter} from '../../../domain/assetFilter';
import {ASSET_STATUS_LABELS} from '../../../domain/assetStatus';
import {formatCount} from '../../../utils/plural';
import {ReferenceFilterChip} from './ReferenceFilterChip';

const REFERENCE_CRITERIA = [
  {field: 'siteId', label: 'Site', resource: 'sites'},
  {field: 'contractId', label: 'Contract', resource: 'contracts'},
  {field: 'typeCategoryId', label: 'Type', resource: 'categories'},
] as const;

interface Props {
  filter: AssetFilter;
  matchCount: number;
  onChange: (filter: AssetFilter) => void;
}

export function AssetFilterSummary({
  filter,
  matchCount,
  onChange,
}: Props): ReactElement {
  return (
    <ChipRow>
      {REFERENCE_CRITERIA.map(({field, label, resource}) => (
        <ReferenceFilterChip
          key={field}
          label={label}
          resource={resource}
          recordId={filter[field]}
          onRemove={() => onChange({...filter, [field]: null})}
        />
      ))}
      {filter.statuses.map(status => (
        <RemovableChip
          key={status}
          label={ASSET_STATUS_LABELS[status]}
          onRemove={() =>
            onChange({
              ...filter,
              statuses: toggleValue(filter.statuses, status),
            })
          }
        />
      ))}
      <Typography
        aria-live="polite"
        variant="secondary"
        color="onSurfaceVariant"
        style={styles.count}>
        {formatCount(matchCount, 'asset')}
      </Typography>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  count: {alignSelf: 'center', marginStart: 'auto'},
});
