export interface TextFile {
  /** The name that the recipient sees, with its extension. */
  name: string;
  content: string;
  mimeType: string;
  /** The iOS Uniform Type Identifier that corresponds to `mimeType`. */
  uti: string;
}

export interface FileSharer {
  /** Opens the share sheet, and removes the file from the device once the sheet has closed. */
  shareTextFile(file: TextFile): Promise<void>;
}
