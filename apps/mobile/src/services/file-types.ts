/** A file to read. `size` is in bytes. */
export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

/** A file to write. */
export interface TextFile {
  name: string;
  text: string;
}

export const JSON_MIME_TYPE = 'application/json';
