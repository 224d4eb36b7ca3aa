import { checkLimit, LIMITS } from '../limits';
import type { Recorder } from '../trace/Recorder';
import { TrackedArray, type ChangeListener } from '../trace/TrackedArray';
import { Budget } from './Budget';
import type {
  Binding,
  RuntimeEntry,
  RuntimeFile,
  RuntimeList,
  RuntimeMap,
  RuntimeRecord,
  RuntimeSequence,
  RuntimeSet,
  RuntimeValue,
} from './objects';

// Memory that is not an element counts towards the allocation limit too, measured in elements.
const OBJECT_OVERHEAD = 8;
const CHANGE_OVERHEAD = 4;

/** Creates a run's objects and resizes their stores, within the limits. */
export class Memory implements ChangeListener {
  readonly budget = new Budget();
  readonly files = new TrackedArray<RuntimeFile>([], this);
  private nextId = 1;

  constructor(readonly recorder: Recorder) {}

  registerChange(): number {
    this.budget.countAllocation(CHANGE_OVERHEAD);
    return this.recorder.steps.length;
  }

  /** Takes ownership of `items`. */
  createStore<Item>(items: Item[]): TrackedArray<Item> {
    checkLimit(LIMITS.collectionLength, items.length);
    this.budget.countAllocation(OBJECT_OVERHEAD + items.length);
    return new TrackedArray(items, this);
  }

  insertIntoStore<Item>(store: TrackedArray<Item>, item: Item, index = store.items.length): void {
    checkLimit(LIMITS.collectionLength, store.items.length + 1);
    this.budget.countScan(store.items.length - index);
    store.insertItem(index, item);
  }

  createSequence<Kind extends 'list' | 'tuple'>(
    kind: Kind,
    items: RuntimeValue[]
  ): RuntimeSequence<Kind> {
    return { kind, id: this.nextId++, items, store: this.createStore(items) };
  }

  createList(items: RuntimeValue[]): RuntimeList {
    return this.createSequence('list', items);
  }

  createEmptySet(): RuntimeSet {
    const store = this.createStore<RuntimeValue>([]);
    return { kind: 'set', id: this.nextId++, items: store.items, store, indexByKey: new Map() };
  }

  createEmptyMap(): RuntimeMap {
    const store = this.createStore<RuntimeEntry>([]);
    return { kind: 'map', id: this.nextId++, entries: store.items, store, indexByKey: new Map() };
  }

  createRecord(typeName: string, fields: Binding[]): RuntimeRecord {
    // Each field is a Binding as well as an element of the store.
    this.budget.countAllocation(fields.length);
    return { kind: 'record', id: this.nextId++, typeName, fields, store: this.createStore(fields) };
  }
}
