import assert from 'node:assert/strict';
import type {SyncedRecord} from '../../models/merge';

interface Edit {
  value: unknown;
  timestamp: string;
}

const REGISTER_BY_FIELD: Record<string, string> = {
  lat: 'location',
  lon: 'location',
};

/** Everything that was entered on any device, from which the final journal follows. */
export class EditLog {
  readonly sessionIds = new Set<string>();
  readonly deletedIds = new Set<string>();
  readonly sessionIdByMediaId = new Map<string, string>();
  private readonly lastEditsById = new Map<string, Map<string, Edit>>();
  private readonly notesBySessionId = new Map<string, Set<string>>();
  private lastNumber = 0;

  /** Returns a number that no other edit has, so that a value identifies its edit. */
  createNumber(): number {
    this.lastNumber += 1;
    return this.lastNumber;
  }

  recordEdit(
    values: object,
    before: SyncedRecord | null,
    after: SyncedRecord,
  ): void {
    const lastEdits =
      this.lastEditsById.get(after.id) ?? new Map<string, Edit>();
    this.lastEditsById.set(after.id, lastEdits);
    for (const [field, value] of Object.entries(values)) {
      const register = REGISTER_BY_FIELD[field] ?? field;
      const timestamp = after.fieldTimestamps[register];
      assert.ok(
        timestamp > (before?.fieldTimestamps[register] ?? ''),
        `an edit of ${field} must be later than the value that it replaces`,
      );
      if (timestamp > (lastEdits.get(field)?.timestamp ?? '')) {
        lastEdits.set(field, {value, timestamp});
      }
    }
  }

  recordNotes(sessionId: string, text: string, replacedTexts: string[]): void {
    const texts = this.notesBySessionId.get(sessionId) ?? new Set();
    replacedTexts.forEach(replacedText => texts.delete(replacedText));
    this.notesBySessionId.set(sessionId, texts.add(text));
  }

  getExpectedValues(id: string): Record<string, unknown> {
    const lastEdits = [...(this.lastEditsById.get(id) ?? [])];
    return Object.fromEntries(
      lastEdits.map(([field, edit]) => [field, edit.value]),
    );
  }

  getExpectedNotes(sessionId: string): string[] {
    return [...(this.notesBySessionId.get(sessionId) ?? [])].sort();
  }

  getExpectedSessionIds(): string[] {
    return [...this.sessionIds].filter(id => !this.deletedIds.has(id)).sort();
  }

  getExpectedMediaIds(): string[] {
    return [...this.sessionIdByMediaId]
      .filter(ids => !ids.some(id => this.deletedIds.has(id)))
      .map(([mediaId]) => mediaId)
      .sort();
  }
}
