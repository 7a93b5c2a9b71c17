import fc from 'fast-check';

import type {EditableResource} from '../../../src/domain/records';

const STEP_WEIGHTS = {
  openEditor: 4,
  typeInEditor: 10,
  saveEditor: 10,
  editDirectly: 8,
  createRecord: 3,
  typeText: 3,
  submitText: 5,
  addCost: 2,
  takePhoto: 6,
  retryUploads: 4,
  discardUpload: 1,
  changeStatus: 3,
  deleteRecord: 3,
  handleRejection: 8,
  answerAllRequests: 10,
  answerRequest: 8,
  processRequest: 4,
  dropRequest: 2,
  dropResponse: 5,
  failRequest: 1,
  advanceTime: 3,
  toggleConnection: 2,
  clearCache: 1,
  expireCursors: 1,
  restart: 2,
};

const RESOURCE_WEIGHTS: Record<EditableResource, number> = {
  tickets: 8,
  assets: 5,
  sites: 3,
  contracts: 1,
  categories: 1,
  templates: 1,
  queries: 1,
};

export type StepName = keyof typeof STEP_WEIGHTS;

export interface Step {
  name: StepName;
  deviceIndex: 0 | 1;
  resource: EditableResource;
  /** Selects a record, a rejection or a request, modulo their count. */
  targetIndex: number;
  /** Selects a field or a remedy, modulo their count. */
  optionIndex: number;
  /** If set, the device's process ends after this many further storage writes. */
  crashAfterWriteCount: number | null;
}

function chooseWeighted<Key extends string>(
  weights: Record<Key, number>,
): fc.Arbitrary<Key> {
  return fc.oneof(
    ...Object.entries<number>(weights).map(([key, weight]) => ({
      arbitrary: fc.constant(key as Key),
      weight,
    })),
  );
}

export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.record({
    name: chooseWeighted(STEP_WEIGHTS),
    deviceIndex: fc.constantFrom(0, 1),
    resource: chooseWeighted(RESOURCE_WEIGHTS),
    targetIndex: fc.nat(11),
    optionIndex: fc.nat(11),
    crashAfterWriteCount: fc.oneof(
      {arbitrary: fc.constant(null), weight: 6},
      // Taking and compressing a photo is the step with the most writes.
      {arbitrary: fc.nat(9), weight: 1},
    ),
  }),
  {maxLength: 120, size: 'max'},
);

export function selectItem<Item>(
  items: readonly Item[],
  index: number,
): Item | undefined {
  return items[index % items.length];
}
