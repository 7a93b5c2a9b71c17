import type {TicketListParams} from '../domain/ticketFilter';
import type {ApiClient} from './client';
import type {Schemas} from './types';

export async function listTickets(
  client: ApiClient,
  params: TicketListParams,
  signal: AbortSignal,
): Promise<Schemas['TicketPage']> {
  const {data} = await client.get<Schemas['TicketPage']>('/tickets', {
    params,
    signal,
  });
  return data;
}
