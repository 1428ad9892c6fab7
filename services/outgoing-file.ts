/** A file that the app hands to the user. A string is written as UTF-8. */
export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}
