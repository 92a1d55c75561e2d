import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

interface ListCellProps {
  gap: number;
  children: ReactElement;
}

function ListCell({ gap, children }: ListCellProps) {
  return <View style={{ paddingBottom: gap }}>{children}</View>;
}

function arePropsEqual(previous: ListCellProps, next: ListCellProps): boolean {
  return (
    previous.gap === next.gap &&
    previous.children.type === next.children.type &&
    previous.children.key === next.children.key &&
    shallowEqual(previous.children.props, next.children.props)
  );
}

/** Memoises any row: it renders again only when one of its props changes. */
export default memo(ListCell, arePropsEqual);
