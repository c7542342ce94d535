const FILE_WRITE_METHODS = ['write', 'append', 'copy', 'remove'];
const READ_STATEMENT = /^\s*(SELECT|PRAGMA \w+$)/;

/**
 * Fails the write with index `failingIndex`. With `isKilled`, all later writes fail
 * too, as if the process had ended. A failed file write leaves a partial file.
 */
export function injectWriteFailure(
  { connection, files, keyValueStore },
  failingIndex: number,
  isKilled: boolean,
) {
  let writeCount = 0;
  let isActive = true;

  function interceptWrites(
    target,
    method: string,
    isWrite = _firstArgument => true,
  ) {
    const original = target[method];
    target[method] = async (...args) => {
      if (isActive && isWrite(args[0])) {
        const index = writeCount++;
        if (index === failingIndex && method === 'write') {
          await original(args[0], args[1].slice(0, 1));
        }
        if (index === failingIndex || (isKilled && index > failingIndex)) {
          throw new Error(`Injected failure in write ${index} (${method})`);
        }
      }
      return original(...args);
    };
  }

  interceptWrites(connection, 'execute', sql => !READ_STATEMENT.test(sql));
  interceptWrites(keyValueStore, 'setMany');
  FILE_WRITE_METHODS.forEach(method => interceptWrites(files, method));

  return {
    getWriteCount: () => writeCount,
    /** Ends the fault and discards any open transaction, as closing the process does. */
    async endProcess() {
      isActive = false;
      await connection.execute('ROLLBACK').catch(() => {});
    },
  };
}
