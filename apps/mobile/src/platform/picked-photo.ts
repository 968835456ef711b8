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
