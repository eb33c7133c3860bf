/** `calls` holds the complete argument list of each `track` call. */
export default function createFakeAnalytics() {
  const calls = [];
  return { calls, track: (...args) => calls.push(args) };
}
