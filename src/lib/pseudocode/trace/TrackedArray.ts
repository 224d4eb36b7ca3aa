type Change<Item> = { stepIndex: number; index: number } & (
  { kind: 'set' | 'insert'; item: Item } | { kind: 'remove' }
);

/** A copy of the items from before a change in step `stepIndex`, and the changes since. */
interface Checkpoint<Item> {
  stepIndex: number;
  items: readonly Item[];
  changes: Change<Item>[];
}

export interface ChangeListener {
  /** Called before each change. Returns the index of the step that makes it. */
  registerChange(): number;
}

// The interval grows with the array, so that checkpoints cost constant memory per change.
const MIN_CHECKPOINT_INTERVAL = 32;
const COPIED_ITEMS_PER_CHANGE = 8;

function applyChange<Item>(items: Item[], change: Change<Item>): void {
  if (change.kind === 'remove') items.splice(change.index, 1);
  else if (change.kind === 'set' || change.index === items.length)
    items[change.index] = change.item;
  else items.splice(change.index, 0, change.item);
}

/**
 * An array that can return its contents after any step. All mutable state of a run (collections,
 * records, variables and files) is stored in these, so a trace's size follows what changes.
 */
export class TrackedArray<Item> {
  /** The current contents; always the same array. */
  readonly items: readonly Item[];
  private checkpoints: Checkpoint<Item>[] | null = null;

  constructor(
    private readonly mutableItems: Item[],
    private readonly listener: ChangeListener
  ) {
    this.items = mutableItems;
  }

  setItem(index: number, item: Item): void {
    this.recordChange({ stepIndex: this.listener.registerChange(), kind: 'set', index, item });
  }

  insertItem(index: number, item: Item): void {
    this.recordChange({ stepIndex: this.listener.registerChange(), kind: 'insert', index, item });
  }

  removeItem(index: number): void {
    this.recordChange({ stepIndex: this.listener.registerChange(), kind: 'remove', index });
  }

  getItemsAfter(stepIndex: number): readonly Item[] {
    const checkpoint = this.findCheckpoint(stepIndex);
    if (!checkpoint) return this.items;
    const items = checkpoint.items.slice();
    for (const change of checkpoint.changes) {
      if (change.stepIndex > stepIndex) break;
      applyChange(items, change);
    }
    return items;
  }

  /** The last checkpoint made in or before `stepIndex`, or else the first. */
  private findCheckpoint(stepIndex: number): Checkpoint<Item> | undefined {
    const checkpoints = this.checkpoints ?? [];
    let low = 0;
    let high = checkpoints.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if ((checkpoints[middle]?.stepIndex ?? Infinity) <= stepIndex) low = middle;
      else high = middle - 1;
    }
    return checkpoints[low];
  }

  private recordChange(change: Change<Item>): void {
    const latest = this.checkpoints?.[this.checkpoints.length - 1];
    const interval = MIN_CHECKPOINT_INTERVAL + this.items.length / COPIED_ITEMS_PER_CHANGE;
    if (latest && latest.changes.length < interval) {
      latest.changes.push(change);
    } else {
      const next = { stepIndex: change.stepIndex, items: this.items.slice(), changes: [change] };
      if (this.checkpoints) this.checkpoints.push(next);
      else this.checkpoints = [next];
    }
    applyChange(this.mutableItems, change);
  }
}
