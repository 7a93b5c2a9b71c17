import type {Contract} from '../../../api/types';
import {toDateOnly} from '../../../domain/dateOnly';
import {useCurrentWorkspace} from '../../../hooks/useCurrentWorkspace';

export function useContractDefaults(): Pick<
  Contract,
  'startDate' | 'currency'
> {
  const {currency} = useCurrentWorkspace();
  return {startDate: toDateOnly(new Date()), currency};
}
