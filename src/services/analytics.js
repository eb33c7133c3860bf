/** Melilot has no analytics vendor, so `track(name)` discards the event. */
function track() {}

export default { track };
