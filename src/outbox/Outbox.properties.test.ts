import fc from 'fast-check';

import { FakeFileStore } from '../../dev/fakes/FakeFileStore';
import { Outbox } from './Outbox';

const SEEDED = { seed: 8, numRuns: 200 };
const NETWORK_ERROR = { status: null, code: 'network', message: '' };
const REFUSAL = { status: 422, code: 'invalid_input', message: '' };
const MAX_RETRY_DELAY_MS = 120_000;

const entityIds = fc.constantFrom('a', 'b', 'c');
const steps = fc.array(
  fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({
        type: fc.constant('enqueue'),
        entityId: entityIds,
        dependsOn: fc.uniqueArray(entityIds, { maxLength: 1 }),
      }),
    },
    {
      weight: 4,
      arbitrary: fc.record({
        type: fc.constant('answer'),
        requestIndex: fc.nat(2),
        outcome: fc.constantFrom('success', 'lostRequest', 'lostResponse', 'refusal'),
      }),
    },
    fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }),
    fc.record({ type: fc.constant('setDiskFull'), isFull: fc.boolean() }),
    fc.record({ type: fc.constantFrom('restart', 'wait', 'retryDrafts') }),
  ),
  { minLength: 10, maxLength: 60, size: 'max' },
);

/** A phone and a server. Each public method is one kind of step. */
class Simulation {
  files = new FakeFileStore();
  /** The writes whose `enqueue` resolved. A write's `title` is unique. */
  acknowledged = [];
  /** Every write that the server applied, replays included. */
  applied = [];

  /** Kills the process: its requests get no answer and its timers never fire. */
  async restart() {
    jest.clearAllTimers();
    this.requests = [];
    this.outbox = new Outbox(
      this.files,
      (operation) =>
        new Promise((resolve, reject) => this.requests.push({ operation, resolve, reject })),
    );
    await this.outbox.switchAccount('account');
    this.outbox.setSendingEnabled(true);
  }

  async enqueue({ entityId, dependsOn }) {
    const title = String(this.acknowledged.length);
    const request = { endpoint: 'updateTrip', args: {}, title, entityId, dependsOn };
    const isStored = await this.outbox.enqueue(request).then(
      () => true,
      () => false,
    );
    if (isStored) this.acknowledged.push(request);
  }

  answer({ requestIndex, outcome }) {
    const [request] = this.requests.splice(requestIndex % this.requests.length, 1);
    if (!request) return;
    if (outcome === 'success' || outcome === 'lostResponse') this.applied.push(request.operation);
    if (outcome === 'success') request.resolve();
    else request.reject(outcome === 'refusal' ? REFUSAL : NETWORK_ERROR);
  }

  setOnline({ isOnline }) {
    this.outbox.setSendingEnabled(isOnline);
  }

  setDiskFull({ isFull }) {
    this.files.isFull = isFull;
  }

  wait() {
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  }

  async retryDrafts() {
    const drafts = this.outbox.getOperations().filter(({ error }) => error);
    await Promise.allSettled(drafts.map(({ id }) => this.outbox.retry(id)));
  }
}

function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Runs `randomSteps`, then ends every fault and lets the outbox drain. */
async function simulate(randomSteps) {
  const simulation = new Simulation();
  const runStep = async (step) => {
    await simulation[step.type](step);
    await flushMicrotasks();
  };
  const recoverySteps = [
    { type: 'setDiskFull', isFull: false },
    { type: 'setOnline', isOnline: true },
    { type: 'retryDrafts' },
  ];
  for (const step of [{ type: 'restart' }, ...randomSteps, ...recoverySteps]) await runStep(step);
  while (simulation.requests.length > 0) {
    await runStep({ type: 'answer', requestIndex: 0, outcome: 'success' });
  }
  return simulation;
}

function assertForAnySteps(assertOutcome) {
  const property = fc.asyncProperty(steps, async (randomSteps) =>
    assertOutcome(await simulate(randomSteps)),
  );
  return fc.assert(property, SEEDED);
}

/** The writes that the server applied before `isPrerequisite` ones that were queued earlier. */
function listOvertakingWrites(applied, isPrerequisite) {
  return applied.filter((write, index) =>
    applied
      .slice(index + 1)
      .some((other) => Number(other.title) < Number(write.title) && isPrerequisite(other, write)),
  );
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

it('delivers every acknowledged write, and no other', () =>
  assertForAnySteps(({ acknowledged, applied }) => {
    const collectTitles = (writes) => new Set(writes.map(({ title }) => title));

    expect(collectTitles(applied)).toEqual(collectTitles(acknowledged));
  }));

it('leaves no file once it has drained', () =>
  assertForAnySteps(({ files }) => {
    expect(files.entries.size).toBe(0);
  }));

it('applies the writes of one entity in order, replays included', () =>
  assertForAnySteps(({ applied }) => {
    const hasSameEntity = (other, write) => other.entityId === write.entityId;

    expect(listOvertakingWrites(applied, hasSameEntity)).toEqual([]);
  }));

it('applies a write after the earlier writes that it depends on', () =>
  assertForAnySteps(({ applied }) => {
    const isDependency = (other, write) => write.dependsOn.includes(other.entityId);

    expect(listOvertakingWrites(applied, isDependency)).toEqual([]);
  }));
