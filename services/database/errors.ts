import type {SyncedEntity} from './schema';

export class MigrationError extends Error {
  override name = 'MigrationError';
}

/** The record does not exist, for example because another device deleted it. */
export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';

  constructor(entity: SyncedEntity, id: string) {
    super(`${entity} ${id} does not exist`);
  }
}

export class InUseError extends Error {
  override name = 'InUseError';
  readonly sessionCount: number;

  constructor(entity: SyncedEntity, id: string, sessionCount: number) {
    super(`${entity} ${id} is referenced by ${sessionCount} sessions`);
    this.sessionCount = sessionCount;
  }
}

export class DuplicateNameError extends Error {
  override name = 'DuplicateNameError';

  constructor(existingSpotId: string) {
    super(`name is already used by spot ${existingSpotId}`);
  }
}
