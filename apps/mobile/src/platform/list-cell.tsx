import type { ComponentType, Ref } from 'react';
import type { ViewProps } from 'react-native';

export interface ListCellProps extends ViewProps {
  index: number;
  /** What FlashList measures the cell by. */
  ref: Ref<unknown>;
}

/** What holds each item of a long list. A phone reads a screen by position, so FlashList's own serves. */
export const ListCell = undefined as ComponentType<ListCellProps> | undefined;
