import { createActionContext } from './actionContext';
import { startEffectTask } from './startEffectTask';
import { createTestServices } from '../../../test/createTestServices';
import { runEffects } from '../../../test/state/effects';
import { SaveError } from '../errors';

beforeEach(() => {
  jest.useFakeTimers();
});

async function startTask(runTask = jest.fn(async () => {})) {
  const context = createActionContext(createTestServices());
  const task = startEffectTask(context, (state) => [state.nightDate], runTask);
  await runEffects();
  return { state: context.state, task, runTask };
}

it('coalesces changes of its inputs into one run', async () => {
  const { state, runTask } = await startTask();

  state.setState({ nightDate: '2027-06-11' });
  state.setState({ nightDate: '2027-06-12' });
  await runEffects();

  expect(runTask).toHaveBeenCalledTimes(2);
});

it('ignores a change outside its inputs', async () => {
  const { state, runTask } = await startTask();

  state.setState({ cloudFailure: 'full' });
  await runEffects();

  expect(runTask).toHaveBeenCalledTimes(1);
});

it('defers a request until the current run has ended', async () => {
  let finishRun = () => {};
  const { task, runTask } = await startTask(
    jest.fn(() => new Promise<void>((resolve) => (finishRun = resolve))),
  );

  task.schedule();
  await runEffects();
  expect(runTask).toHaveBeenCalledTimes(1);

  finishRun();
  await runEffects();
  expect(runTask).toHaveBeenCalledTimes(2);
});

it('runs again after a failed run', async () => {
  const { task, runTask } = await startTask(jest.fn().mockRejectedValue(new SaveError(null)));

  task.schedule();
  await runEffects();

  expect(runTask).toHaveBeenCalledTimes(2);
});
