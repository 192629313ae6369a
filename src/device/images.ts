export type ImageSource = "camera" | "library";

/** `uri` is a copy in the `FileCache` that still has the original's metadata. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
  fileName?: string | null;
}

export interface ImagePicker {
  /** Resolves to an empty list when the user cancels. */
  pickImages(source: ImageSource): Promise<PickedImage[] | "denied">;
  /** Returns the images picked while Android had destroyed the app's activity. */
  takePendingImages(): Promise<PickedImage[]>;
}

export interface EncodeOptions {
  format: "jpeg" | "png";
  maxEdge: number;
}

export interface ImageEncoder {
  /** Writes an upright copy of `uri` to the `FileCache` and returns its URI. */
  encodeImage(uri: string, options: EncodeOptions): Promise<string>;
}
