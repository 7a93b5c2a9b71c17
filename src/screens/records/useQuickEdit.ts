import {useSnackbar} from '../../components/states/useSnackbar';
import {filterFields} from '../../domain/records';
import type {
  EditableResource,
  ListedRecord,
  RecordFields,
} from '../../domain/records';
import {useRecordWrites} from '../../hooks/useRecordWrites';

type QuickEdit<R extends EditableResource> = (
  fields: Partial<RecordFields<R>>,
  message: string,
) => void;

/** Returns a function that queues an edit of `record` and confirms it in a snackbar with Undo. */
export function useQuickEdit<R extends EditableResource>(
  resource: R,
  record: ListedRecord<R>,
): QuickEdit<R> {
  const {editRecord, undoEdit} = useRecordWrites();
  const showSnackbar = useSnackbar();
  return (fields, message) => {
    const previousFields = filterFields(
      record,
      name => name in fields,
    ) as typeof fields;
    editRecord(resource, record.id, fields);
    showSnackbar(message, {
      label: 'Undo',
      onPress: () => {
        if (
          !undoEdit(resource, record.id, {editedFields: fields, previousFields})
        ) {
          showSnackbar(
            'Not undone, because someone else has changed it since.',
          );
        }
      },
    });
  };
}
