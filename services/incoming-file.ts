/** A file that the user chose. Its size is known before it is read. */
export interface IncomingFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Lends the chosen file to `read`, and gives its result, or null if the user cancels. */
export type PickFile = <T>(read: (file: IncomingFile) => Promise<T>) => Promise<T | null>;
