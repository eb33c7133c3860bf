/**
 * @returns {function(function(): Promise): Promise} Runs each task after the previous one has
 *   settled, and returns the task's own promise.
 */
export default function createTaskQueue() {
  let previousTask = Promise.resolve();

  return function enqueue(task) {
    previousTask = previousTask.then(task, task);
    return previousTask;
  };
}
