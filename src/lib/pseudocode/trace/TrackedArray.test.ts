import * as fc from 'fast-check';

import { TrackedArray } from './TrackedArray';

test('returns the contents that it had after each step', () => {
  const change = fc.record({
    method: fc.constantFrom('insertItem', 'setItem', 'removeItem'),
    position: fc.nat(),
    endsStep: fc.boolean(),
  });
  const property = fc.property(fc.array(change, { minLength: 200 }), changes => {
    const expectedContents = [];
    const array = new TrackedArray([1, 2, 3], { registerChange: () => expectedContents.length });
    for (const { method, position, endsStep } of changes) {
      if (endsStep) expectedContents.push([...array.items]);
      if (array.items.length === 0) array.insertItem(0, position);
      else array[method](position % array.items.length, position);
    }
    const contents = expectedContents.map((_, stepIndex) => array.getItemsAfter(stepIndex));
    expect(contents).toEqual(expectedContents);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
