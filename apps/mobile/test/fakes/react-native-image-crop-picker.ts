import { askPermission, phone } from '../phone';

const refuse = (code: string) => Promise.reject(Object.assign(new Error(code), { code }));

export default {
  openPicker() {
    if (!askPermission('photos').granted) return refuse('E_NO_LIBRARY_PERMISSION');
    if (!phone.photoToPick) return refuse('E_PICKER_CANCELLED');
    const path = `/tmp/photo-${phone.files.size}.jpg`;
    phone.files.set(`file://${path}`, phone.photoToPick);
    return Promise.resolve({ path: process.env.EXPO_OS === 'ios' ? path : `file://${path}` });
  },
};
