export default class StorageError extends Error {
  /**
   * @param {'corruptData' | 'newerVersion' | 'valueTooLarge'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'StorageError';
    this.code = code;
  }
}
