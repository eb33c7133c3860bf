/** A change that the current records do not allow. */
export default class RuleError extends Error {
  /**
   * @param {string} code Identifies the rule.
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}
