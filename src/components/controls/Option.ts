export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

/** Returns one option per entry of `labels`, in declaration order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));
}
