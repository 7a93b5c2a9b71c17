import {useMemo} from 'react';

import type {
  Asset,
  Category,
  Contract,
  Member,
  Resource,
  Site,
} from '../../api/types';
import type {Option} from '../../components/controls/Option';
import {hasContractEnded} from '../../domain/contractTerm';
import {toDateOnly} from '../../domain/dateOnly';
import {sortByName} from '../../domain/nameSort';
import type {ListedRecord} from '../../domain/records';
import {useRecords} from '../../hooks/useRecords';
import {joinDetails} from '../../utils/joinDetails';

export interface RecordOption extends Option {
  /** An inactive site, an ended contract or a removed member. Filters offer it; editors do not. */
  isArchived?: boolean;
}

function toSiteOption({id, name, code, city, active}: Site): RecordOption {
  return {
    value: id,
    label: name,
    description: joinDetails([code, city, !active && 'Inactive']),
    isArchived: !active,
  };
}

function toContractOption(contract: Contract): RecordOption {
  const {id, title, vendor, contractNo} = contract;
  const isArchived = hasContractEnded(contract, toDateOnly(new Date()));
  return {
    value: id,
    label: title,
    description: joinDetails([vendor, contractNo, isArchived && 'Ended']),
    isArchived,
  };
}

function toMemberOption({
  userId,
  displayName,
  email,
  removedAt,
}: Member): RecordOption {
  const isArchived = removedAt !== null;
  return {
    value: userId,
    label: displayName,
    description: isArchived ? 'No longer a member' : email,
    isArchived,
  };
}

function toAssetOption({
  id,
  name,
  inventoryNo,
  serial,
  status,
}: Asset): RecordOption {
  return {
    value: id,
    label: name,
    description: joinDetails([
      inventoryNo,
      serial,
      status === 'retired' && 'Retired',
    ]),
  };
}

function useRecordOptions<R extends Resource>(
  resource: R,
  toOption: (record: ListedRecord<R>) => RecordOption,
): RecordOption[] {
  const records = useRecords(resource);
  return useMemo(() => sortByName(records).map(toOption), [records, toOption]);
}

export function useSiteOptions(): RecordOption[] {
  return useRecordOptions('sites', toSiteOption);
}

export function useContractOptions(): RecordOption[] {
  return useRecordOptions('contracts', toContractOption);
}

export function useMemberOptions(): RecordOption[] {
  return useRecordOptions('members', toMemberOption);
}

export function useAssetOptions(): RecordOption[] {
  return useRecordOptions('assets', toAssetOption);
}

export function useCategoryOptions(kind: Category['kind']): RecordOption[] {
  const categories = useRecords('categories');
  return useMemo(
    () =>
      sortByName(categories)
        .filter(category => category.kind === kind)
        .map(({id, name}) => ({value: id, label: name})),
    [categories, kind],
  );
}
