/** In pixels. A photo that is kept whole is only shrunk to fit inside this. */
export interface PhotoSize {
  width: number;
  height: number;
  isWhole?: boolean;
}

export type NoPhoto = 'cancelled' | 'denied' | 'unreadable';

/** It is still being chosen, cropped or shrunk. Never rejects. */
export type ComingPhoto = Promise<Blob | NoPhoto>;

export function photoForm(photo: Blob): FormData {
  const form = new FormData();
  form.append('file', photo);
  return form;
}
