import type { Binding, RuntimeObject, RuntimeValue } from '../runtime/objects';
import { isObjectValue, type NamedValue, type ObjectValue, type Value } from '../values/value';
import type { TrackedArray } from './TrackedArray';

/**
 * Converts runtime values to what they were after one step. Contents are rebuilt when first read,
 * so seeking costs only what is shown. Aliases of one object convert to the same `ObjectValue`.
 */
export class Snapshot {
  private readonly objectsById = new Map<number, ObjectValue>();

  constructor(private readonly stepIndex: number) {}

  getValue(value: RuntimeValue): Value {
    if (!isObjectValue(value)) return value;
    const object = this.objectsById.get(value.id) ?? this.createObject(value);
    this.objectsById.set(value.id, object);
    return object;
  }

  getNamedValue({ name, value }: Binding): NamedValue {
    return { name, value: this.getValue(value) };
  }

  /** Returns a function that rebuilds and converts the contents of `store` on its first call. */
  createLoader<Item, Result>(
    store: TrackedArray<Item>,
    convert: (item: Item) => Result
  ): () => Result[] {
    let results: Result[] | undefined;
    return () => (results ??= store.getItemsAfter(this.stepIndex).map(convert));
  }

  private createObject(object: RuntimeObject): ObjectValue {
    const { id } = object;
    if (object.kind === 'map') {
      const loadEntries = this.createLoader(object.store, ({ key, value }) => ({
        key: this.getValue(key),
        value: this.getValue(value),
      }));
      return {
        kind: 'map',
        id,
        get entries() {
          return loadEntries();
        },
      };
    }
    if (object.kind === 'record') {
      const loadFields = this.createLoader(object.store, field => this.getNamedValue(field));
      return {
        kind: 'record',
        id,
        typeName: object.typeName,
        get fields() {
          return loadFields();
        },
      };
    }
    const loadItems = this.createLoader(object.store, item => this.getValue(item));
    return {
      kind: object.kind,
      id,
      get items() {
        return loadItems();
      },
    };
  }
}
