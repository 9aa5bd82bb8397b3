import type { Services } from '@/services/services';

export interface KillSwitch {
  /** The services to run the app on. */
  services: Services;
  /** Lets `operationCount` more SQL, file and keychain operations run, and fails all later ones. */
  killAfter(operationCount: number): void;
  hasKilled(): boolean;
}

/** Simulates the end of the process: from that point nothing reaches the disk, cleanup included. */
export function createKillSwitch(services: Services): KillSwitch {
  const { database, files, secureStorage } = services;
  let remainingCount = Infinity;

  function guardOperation<Args extends unknown[], Result>(
    operation: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args): Promise<Result> => {
      if (--remainingCount < 0) throw new Error('The process was killed');
      return operation(...args);
    };
  }

  async function openConnection(fileName: string) {
    const connection = await database.openConnection(fileName);
    return {
      ...connection,
      runStatement: guardOperation(connection.runStatement),
      selectRows: guardOperation(connection.selectRows),
      runScript: guardOperation(connection.runScript),
    };
  }

  return {
    services: {
      ...services,
      database: { ...database, openConnection: guardOperation(openConnection) },
      files: {
        ...files,
        moveFile: guardOperation(files.moveFile),
        writeText: guardOperation(files.writeText),
        deleteFile: guardOperation(files.deleteFile),
      },
      secureStorage: {
        getItem: guardOperation(secureStorage.getItem),
        setItem: guardOperation(secureStorage.setItem),
        deleteItem: guardOperation(secureStorage.deleteItem),
      },
    },
    killAfter: (operationCount) => void (remainingCount = operationCount),
    hasKilled: () => remainingCount < 0,
  };
}
