import { open } from '@op-engineering/op-sqlite';
import ReactNativeBlobUtil from 'react-native-blob-util';

import NativeDevice from '../../specs/NativeDevice';
import type { SqlDriver, SqlValue } from '../sqlDriver';

const DATABASE_FILE_NAME = 'farthing.sqlite';

export const sqlDriver: SqlDriver = {
  async open() {
    const database = open({
      name: DATABASE_FILE_NAME,
      location: await NativeDevice.createDatabaseDirectory(),
    });
    return {
      async execute(sql, parameters = []) {
        const { rawRows } = await database.executeRaw(sql, parameters);
        // The schema has no BLOB column, and SQLite returns no booleans.
        return rawRows as SqlValue[][];
      },
      close: () => database.closeAsync(),
    };
  },

  // Removing the directory also works for a file that SQLite cannot open.
  async deleteDatabase() {
    await ReactNativeBlobUtil.fs.unlink(
      await NativeDevice.createDatabaseDirectory(),
    );
  },
};
