import type {
  EditableRecord,
  EditableResource,
  FieldValues,
} from '../domain/records';
import type {ApiClient} from './client';
import type {Ticket} from './types';

export interface WriteRequest {
  method: 'POST' | 'PATCH';
  url: string;
  data: FieldValues;
}

/** Resolves the current record, or null if `idempotencyKey` repeats a write whose record is gone. */
export async function sendWrite(
  client: ApiClient,
  request: WriteRequest,
  idempotencyKey: string,
): Promise<EditableRecord | null> {
  const {status, data} = await client.request<EditableRecord>({
    ...request,
    headers: {'Idempotency-Key': idempotencyKey},
  });
  return status === 204 ? null : data;
}

export async function getTicket(
  client: ApiClient,
  ticketId: string,
): Promise<Ticket> {
  const {data} = await client.get<Ticket>(`/tickets/${ticketId}`);
  return data;
}

export async function sendDelete(
  client: ApiClient,
  resource: EditableResource | 'costs',
  recordId: string,
): Promise<void> {
  await client.delete(`/${resource}/${recordId}`);
}
