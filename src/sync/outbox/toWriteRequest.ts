import type {WriteRequest} from '../../api/records';
import type {Mutation} from './Mutation';

export function toWriteRequest(mutation: Mutation): WriteRequest {
  const {resource, recordId} = mutation;
  const fields = 'fields' in mutation ? mutation.fields : {};
  switch (mutation.kind) {
    case 'create':
      return {
        method: 'POST',
        url: `/${resource}`,
        data: {...fields, id: recordId},
      };
    case 'edit':
      return {
        method: 'PATCH',
        url: `/${resource}/${recordId}`,
        data: {...fields, version: mutation.base.version},
      };
    case 'start':
    case 'close':
    case 'reopen':
      return {
        method: 'POST',
        url: `/tickets/${recordId}/${mutation.kind}`,
        data: {...fields, version: mutation.base.version},
      };
    case 'comment':
    case 'cost':
      return {
        method: 'POST',
        url: `/${mutation.kind}s`,
        data: {...fields, id: mutation.childId, ticketId: recordId},
      };
  }
}
