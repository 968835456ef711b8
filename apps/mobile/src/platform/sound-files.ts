import cancelled from '../../assets/sounds/cancelled.wav';
import ring from '../../assets/sounds/new_order.wav';
import notice from '../../assets/sounds/notice.wav';

export const SOUND_FILES = { ring, cancelled, notice };
export type Sound = keyof typeof SOUND_FILES;
