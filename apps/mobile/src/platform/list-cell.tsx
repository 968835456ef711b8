import type { ComponentType, RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

export interface ListCellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

/** What holds each item of a long list. A phone reads a screen by position, so FlashList's own serves. */
export const ListCell = undefined as ComponentType<ListCellProps> | undefined;
