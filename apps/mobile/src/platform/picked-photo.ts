/** In pixels. A photo that is kept whole is only shrunk to fit inside this. */
export interface PhotoSize {
  width: number;
  height: number;
  isWhole?: boolean;
}

export interface PickedPhoto {
  /** Shows the photo on this device, before it is uploaded. */
  uri: string;
  file: Blob;
}

export function photoForm({ file }: PickedPhoto): FormData {
  const form = new FormData();
  form.append('file', file);
  return form;
}
