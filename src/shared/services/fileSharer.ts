export interface TextFile {
  /** The name that the recipient sees, with its extension. */
  name: string;
  content: string;
  mimeType: string;
  /** The iOS Uniform Type Identifier that corresponds to `mimeType`. */
  uti: string;
}

export interface FileSharer {
  /** Resolves once the share sheet is open. The file is temporary. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Removes every file that was shared and is still on the device, exported PDFs included. */
  removeSharedFiles(): Promise<void>;
}
