import {useField, useFormikContext} from 'formik';

export interface FormFieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Set once the field was touched or the form was submitted. */
  error: string | undefined;
}

/** The props of a field after Formik has taken over its value and error. */
export type BoundFieldProps<Props> = Omit<
  Props,
  keyof FormFieldBinding<unknown>
> & {name: string};

export function useFormField<Value>(name: string): FormFieldBinding<Value> {
  const {submitCount} = useFormikContext();
  const [, {value, error, touched}, {setValue}] = useField<Value>(name);
  return {
    value,
    onChange: newValue => void setValue(newValue),
    error: touched || submitCount > 0 ? error : undefined,
  };
}
