import {openDatabase} from '../../services/database/database';
import type {Database} from '../../services/database/database';
import {openNodeDatabase} from '../fakes/database';

/** Opens an empty, migrated in-memory database. `getNow` replaces its clock. */
export function createTestDatabase(getNow?: () => Date): Promise<Database> {
  return openDatabase(openNodeDatabase(':memory:'), getNow);
}
