import type {KeyValueStore} from '../../platform/PlatformServices';

/** JSON values under one key prefix. Each is parsed on first use and keeps its identity until it changes. */
export interface StoredCollection<Value> {
  getValue: (id: string) => Value | undefined;
  listValues: () => readonly Value[];
  putValue: (id: string, value: Value) => void;
  removeValue: (id: string) => void;
}

export function createStoredCollection<Value>(
  store: KeyValueStore,
  keyPrefix: string,
): StoredCollection<Value> {
  const parsedValues = new Map<string, Value>();
  let isFullyParsed = false;
  let valueList: Value[] | null = null;

  function getValue(id: string, key = keyPrefix + id): Value | undefined {
    if (!isFullyParsed && !parsedValues.has(id)) {
      const json = store.getString(key);
      if (json !== undefined) {
        parsedValues.set(id, JSON.parse(json));
      }
    }
    return parsedValues.get(id);
  }

  function listValues(): readonly Value[] {
    if (!isFullyParsed) {
      for (const key of store.getAllKeys()) {
        if (key.startsWith(keyPrefix)) {
          getValue(key.slice(keyPrefix.length), key);
        }
      }
      isFullyParsed = true;
    }
    valueList ??= Array.from(parsedValues.values());
    return valueList;
  }

  function putValue(id: string, value: Value): void {
    const json = JSON.stringify(value);
    if (json === store.getString(keyPrefix + id)) {
      return;
    }
    store.setString(keyPrefix + id, json);
    parsedValues.set(id, value);
    valueList = null;
  }

  function removeValue(id: string): void {
    store.removeKey(keyPrefix + id);
    if (parsedValues.delete(id)) {
      valueList = null;
    }
  }

  return {getValue, listValues, putValue, removeValue};
}
