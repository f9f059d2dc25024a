import type {ComponentType, ReactElement, Ref} from 'react';
import type {FlatListProps, ViewStyle} from 'react-native';

export interface PaginationProps {
  size: number;
  paginationIndex?: number;
  scrollToIndex: (target: {index: number}) => void;
}

export interface SwiperFlatListRef {
  getCurrentIndex: () => number;
  scrollToIndex: (target: {index: number; animated?: boolean}) => void;
}

export interface SwiperFlatListProps<Item> extends Partial<
  FlatListProps<Item>
> {
  ref?: Ref<SwiperFlatListRef>;
  data: Item[];
  index?: number;
  disableGesture?: boolean;
  onChangeIndex?: (change: {index: number; prevIndex: number}) => void;
  showPagination?: boolean;
  PaginationComponent?: ComponentType<PaginationProps>;
  paginationActiveColor?: string;
  paginationDefaultColor?: string;
  paginationStyle?: ViewStyle;
  paginationStyleItem?: ViewStyle;
  paginationTapDisabled?: boolean;
  paginationAccessibilityLabels?: string[];
}

export function SwiperFlatList<Item>(
  props: SwiperFlatListProps<Item>,
): ReactElement;
