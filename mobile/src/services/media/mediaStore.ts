/** A JPEG of at most `MAX_IMAGE_BYTES`. */
export interface MediaFile {
  /** A local address, for showing the image before it is uploaded. */
  uri: string;
  base64: string;
}

export interface MediaStore {
  /** Resolves to the image's public address. */
  upload: (file: MediaFile) => Promise<string>;
  /** Removes an upload that no group uses. The server deletes a group's image with the group. */
  remove: (url: string) => Promise<void>;
}
