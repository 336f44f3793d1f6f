/** A device failure whose `code` is the same on Android and iOS. */
export class AdapterError extends Error {
  /**
   * @param {string} code One of the codes that the throwing adapter documents.
   * @param {unknown} [cause] The device library's own error or result.
   */
  constructor(code, cause) {
    super(`Device operation failed with code=${code}`, { cause });
    this.name = 'AdapterError';
    this.code = code;
  }
}
