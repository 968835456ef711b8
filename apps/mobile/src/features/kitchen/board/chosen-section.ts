import { create } from 'zustand';
import type { Board } from '../../common/order-actions/use-board';

export type Section = keyof Board;

/** The one section that a narrow board shows. The new-order banner sets it from other screens. */
export const useChosenSection = create<{ chosen: Section }>(() => ({ chosen: 'new' }));

export const chooseSection = (chosen: Section) => useChosenSection.setState({ chosen });
