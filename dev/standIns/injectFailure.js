const SLOW_DELAY_MS = 4000;

/**
 * Wraps the asynchronous `operation` so that it rejects when `failureMode` is `name`, and is
 * delayed when it is the matching slow mode (`write` and `slowWrite`).
 */
export default function injectFailure(failureMode, name, operation) {
  return async (...args) => {
    if (failureMode === name) {
      throw new Error(`Injected ${name} failure`);
    }
    if (failureMode?.toLowerCase() === `slow${name}`) {
      await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
    return operation(...args);
  };
}
