import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import createFakeStorage from '../../../test/fakes/createFakeStorage';
import {
  createEmptyModel,
  describeModel,
  describeState,
} from '../../../test/fixtures/diaryModel';
import createOperationGenerator from '../../../test/fixtures/createOperationGenerator';
import createStore from '../createStore';
import loadState from '../persistence/loadState';

const OPERATION_COUNT = 2000;
const MAX_OVERLAP_COUNT = 4;
const WRITE_FAILURE_RATE = 0.15;
const RESTART_RATE = 0.25;
const FAILURE_MESSAGE = 'Random write failure';

/** Each write takes a random number of ticks and may fail. */
function createUnreliableStorage(random) {
  const storage = createFakeStorage();
  const addFaults = write => async values => {
    for (let tickCount = random() * 20; tickCount > 0; tickCount -= 1) {
      await Promise.resolve();
    }
    if (random() < WRITE_FAILURE_RATE) {
      throw new Error(FAILURE_MESSAGE);
    }
    return write(values);
  };
  return {
    ...storage,
    setMany: addFaults(storage.setMany),
    clear: addFaults(storage.clear),
  };
}

/** Applies an acknowledged operation to `model`, and returns the name of the outcome. */
function applyOutcome(model, operation, { status, reason }) {
  const expectedRuleCode = operation.getRuleCode(model);
  if (reason?.message === FAILURE_MESSAGE && !expectedRuleCode) {
    return 'writeFailure';
  }
  expect([operation.name, status, reason?.code]).toEqual([
    operation.name,
    expectedRuleCode ? 'rejected' : 'fulfilled',
    expectedRuleCode,
  ]);
  if (expectedRuleCode) {
    return expectedRuleCode;
  }
  operation.applyToModel(model);
  return operation.name;
}

test.each([1, 2])(
  'after every restart, the stored data equals the acknowledged operations (seed %i)',
  async seed => {
    const random = randomLcg(seed);
    const storage = createUnreliableStorage(random);
    const generateOperation = createOperationGenerator(random);
    const model = createEmptyModel();
    const outcomeNames = [];
    let store = createStore(storage, await loadState(storage));

    while (outcomeNames.length < OPERATION_COUNT) {
      // All start from one state of the model, so a later one may have become invalid.
      const operations = range(Math.ceil(random() * MAX_OVERLAP_COUNT)).map(
        () => generateOperation(model),
      );
      const outcomes = await Promise.allSettled(
        operations.map(operation => operation.applyToStore(store)),
      );
      operations.forEach((operation, index) => {
        outcomeNames.push(applyOutcome(model, operation, outcomes[index]));
      });

      if (random() < RESTART_RATE) {
        store = createStore(storage, await loadState(storage));
        outcomeNames.push('restart');
        expect(describeState(store.getState())).toEqual(describeModel(model));
      }
    }

    expect(outcomeNames).toEqual(
      expect.arrayContaining([
        ...['add', 'edit', 'move', 'delete', 'changeTarget', 'deleteAll'],
        ...['restart', 'writeFailure', 'unknownId', 'duplicateDoseDate'],
      ]),
    );
  },
);
