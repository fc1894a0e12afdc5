import { createRetryLoop } from '../createRetryLoop';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('joins the requests that wait into one run', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const loop = createRetryLoop(task);

  await Promise.all([loop.runNow(), loop.runNow(), loop.runNow()]);

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs again for a request that arrives during a run', async () => {
  const task = jest.fn().mockImplementationOnce(async () => loop.requestRun());
  const loop = createRetryLoop(task);

  loop.requestRun();
  await jest.advanceTimersByTimeAsync(0);

  expect(task).toHaveBeenCalledTimes(2);
});

it('doubles the delay after each failure', async () => {
  const startMs = Date.now();
  const runTimesMs = [];
  const loop = createRetryLoop(async () => {
    runTimesMs.push(Date.now() - startMs);
    throw new Error('Offline');
  });

  loop.requestRun();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(runTimesMs).toEqual([0, 1000, 3000, 7000]);
});

it('does not retry after it is stopped', async () => {
  const task = jest.fn().mockRejectedValue(new Error('Offline'));
  const loop = createRetryLoop(task);
  await Promise.allSettled([loop.runNow()]);

  loop.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(task).toHaveBeenCalledTimes(1);
});
