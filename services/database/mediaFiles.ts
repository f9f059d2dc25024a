// Each stored file is named by a media row, by `unattachedFiles` or by
// `obsoleteFiles`, so cleanup never has to scan the directory.
import {eq, inArray, notExists, sql} from 'drizzle-orm';
import type {Attachment} from '../../models/mediaDraft';
import type {Queryable} from './database';
import {drafts, media, obsoleteFiles, unattachedFiles} from './schema';

export type PathField = 'localPath' | 'thumbnailPath';

export function getAttachmentPaths(item: Attachment): string[] {
  return [item.localPath, item.thumbnailPath].filter(path => path !== null);
}

/** Call it before the file is written, so that a crash cannot leave an unlisted one. */
export async function addUnattachedFile(
  database: Queryable,
  path: string,
): Promise<void> {
  await database.orm.insert(unattachedFiles).values({path});
}

export async function markFilesAttached(
  database: Queryable,
  paths: string[],
): Promise<void> {
  await database.orm
    .delete(unattachedFiles)
    .where(inArray(unattachedFiles.path, paths));
}

/** Makes each unattached file obsolete, unless a stored draft contains its path. */
export function markUnattachedFilesObsolete(
  database: Queryable,
): Promise<void> {
  return database.write(async transaction => {
    const referringDrafts = transaction.orm
      .select({key: drafts.key})
      .from(drafts)
      .where(sql`instr(${drafts.value}, ${unattachedFiles.path}) > 0`);
    const rows = await transaction.orm
      .select()
      .from(unattachedFiles)
      .where(notExists(referringDrafts));
    for (const row of rows) {
      await transaction.orm.insert(obsoleteFiles).values(row);
      await markFilesAttached(transaction, [row.path]);
    }
  });
}

export async function listObsoletePaths(
  database: Queryable,
): Promise<string[]> {
  const rows = await database.orm.select().from(obsoleteFiles);
  return rows.map(row => row.path);
}

export async function removeObsoletePath(
  database: Queryable,
  path: string,
): Promise<void> {
  await database.orm.delete(obsoleteFiles).where(eq(obsoleteFiles.path, path));
}

/**
 * Returns false if the item has been deleted. Subscribers are not notified:
 * every list would be read again for each thumbnail that scrolls into view.
 */
export async function setMediaPath(
  database: Queryable,
  id: string,
  field: PathField,
  path: string,
): Promise<boolean> {
  const updatedRows = await database.orm
    .update(media)
    .set({[field]: path})
    .where(eq(media.id, id))
    .returning({id: media.id});
  return updatedRows.length > 0;
}
