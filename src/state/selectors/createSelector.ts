import type { AppState } from '../store/appState';

export type Selector<T> = (state: AppState) => T;

/** Returns a selector that calls `computeResult` again only when one of its inputs changes. */
export function createSelector<Inputs extends unknown[], Result>(
  inputSelectors: { [Index in keyof Inputs]: Selector<Inputs[Index]> },
  computeResult: (...inputs: Inputs) => Result,
): Selector<Result> {
  // A transaction's draft state must not change the result for the state on screen.
  const resultsByState = new WeakMap<AppState, { inputs: Inputs; result: Result }>();
  let latest: { inputs: Inputs; result: Result } | undefined;

  return (state) => {
    const cached = resultsByState.get(state);
    if (cached) return cached.result;

    const inputs = inputSelectors.map((selectInput) => selectInput(state)) as Inputs;
    if (!latest?.inputs.every((input, index) => input === inputs[index])) {
      latest = { inputs, result: computeResult(...inputs) };
    }
    resultsByState.set(state, latest);
    return latest.result;
  };
}
