/** `uri` is a copy in the `FileCache`. */
export interface PickedDocument {
  uri: string;
  name: string;
}

export interface OutgoingFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Moves files in and out of the app through the system's dialogs. */
export interface Documents {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies `file` to a directory that the user picks. Resolves to the copy's URI, or null on cancel. */
  saveToDirectory(file: OutgoingFile): Promise<string | null>;
  /** Resolves in the same way whether or not the user completes the share. */
  share(file: OutgoingFile): Promise<void>;
}
