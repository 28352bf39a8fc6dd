import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

const INDICATORS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps extends Omit<RowProps, 'accessory' | 'role'> {
  role?: keyof typeof INDICATORS;
  isChecked: boolean;
}

export function ChoiceRow({ role = 'radio', ...props }: ChoiceRowProps): ReactNode {
  const { checked, unchecked } = INDICATORS[role];
  const indicator = props.isChecked ? (
    <Icon icon={checked} color="link" size={22} />
  ) : (
    <Icon icon={unchecked} color="textSecondary" size={22} />
  );
  return <Row role={role} accessory={indicator} {...props} />;
}
