import type {
  FileSystem,
  KeyValueStore,
} from '../../src/platform/PlatformServices';

/** One run of the app. It can end between any two writes, and writes nothing afterwards. */
export class FakeProcess {
  private remainingWriteCount = Infinity;
  private readonly onCrash: () => void;

  constructor(onCrash: () => void) {
    this.onCrash = onCrash;
  }

  /** Ends the process just before the write that follows the next `writeCount`. */
  crashAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  wrapStore(store: KeyValueStore): KeyValueStore {
    return {
      ...store,
      setString: (key, value) =>
        this.runWrite(() => store.setString(key, value)),
      removeKey: key => this.runWrite(() => store.removeKey(key)),
      clearAll: () => this.runWrite(store.clearAll),
    };
  }

  wrapFileSystem(fileSystem: FileSystem): FileSystem {
    return {
      ...fileSystem,
      moveFile: async (sourcePath, destinationPath) =>
        this.runWrite(() => fileSystem.moveFile(sourcePath, destinationPath)),
      deletePath: async path =>
        this.runWrite(() => fileSystem.deletePath(path)),
    };
  }

  private runWrite<Result>(write: () => Result): Result | void {
    this.remainingWriteCount -= 1;
    return this.remainingWriteCount < 0 ? this.onCrash() : write();
  }
}
