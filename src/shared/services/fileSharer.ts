export interface TextFile {
  /** The name that the recipient sees, with its extension. */
  name: string;
  content: string;
  mimeType: string;
  /** The iOS Uniform Type Identifier that corresponds to `mimeType`. */
  uti: string;
}

export interface FileSharer {
  /** Opens the share sheet. The file is removed once the receiving app has had time to read it. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Removes every file that was shared and is still on the device, exported PDFs included. */
  removeSharedFiles(): Promise<void>;
}
