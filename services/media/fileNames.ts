import type {Attachment} from '../../models/mediaDraft';

/** Also the last segment of the download route. */
export type FileVariant = 'file' | 'thumbnail';

export const PATH_FIELDS = {
  file: 'localPath',
  thumbnail: 'thumbnailPath',
} as const;

export function getFileName(
  {id, kind}: Pick<Attachment, 'id' | 'kind'>,
  variant: FileVariant,
): string {
  if (variant === 'thumbnail') {
    return `${id}.thumbnail.jpg`;
  }
  return kind === 'photo' ? `${id}.jpg` : `${id}.mp4`;
}
