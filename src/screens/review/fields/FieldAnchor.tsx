import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useReview, type FieldName } from '../ReviewContext';

/** Lets Save scroll to the field `name` when it has an error. */
export function FieldAnchor({
  name,
  children,
}: {
  name: FieldName;
  children: ReactNode;
}): ReactNode {
  const { fieldViews } = useReview();
  return (
    <View collapsable={false} ref={(view) => void fieldViews.set(name, view)}>
      {children}
    </View>
  );
}
