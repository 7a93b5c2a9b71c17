import type {ListedTicket} from '../../domain/ticketKeys';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useRecord} from '../../hooks/useRecords';
import {formatAge} from '../../utils/dates';
import {joinDetails} from '../../utils/joinDetails';

/** Returns the text after a row's ticket number, such as `Warehouse · 4 min`. */
export function useSiteAndAge(ticket: ListedTicket): string {
  const site = useRecord('sites', ticket.siteId);
  const age = formatAge(ticket.updatedAt, useCurrentTime());
  return joinDetails([site?.name, age]);
}
