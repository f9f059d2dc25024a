import type {ExportedFile} from './controls';

const filesByUri = new Map<string, File>();

/** Returns an object URL that stands for the file's URI on a phone. */
export function registerFile(file: File): string {
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  return uri;
}

export function unregisterFile(uri: string): void {
  filesByUri.delete(uri);
  URL.revokeObjectURL(uri);
}

export function getFile(uri: string): File {
  const file = filesByUri.get(uri);
  if (!file) {
    throw new Error(`No file exists at uri ${uri}`);
  }
  return file;
}

export function getRegisteredFileCount(): number {
  return filesByUri.size;
}

export function exportFile(file: File): Promise<ExportedFile> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () =>
      resolve({
        name: file.name,
        mimeType: file.type,
        base64: String(reader.result).split('base64,')[1] ?? '',
      });
    reader.readAsDataURL(file);
  });
}
