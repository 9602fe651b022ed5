import type { AnimSpeed } from '@tiantian/core';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactElement } from 'react';

import { useStrings } from '../locales/LocaleContext';
import { SegmentedControl } from './SegmentedControl';

interface SpeedControlProps {
  label: string;
  value: AnimSpeed;
  onChange: (speed: AnimSpeed) => void;
}

export function SpeedControl(props: SpeedControlProps): ReactElement {
  return <SegmentedControl {...props} options={useStrings().common.speeds} icons={{ slow: Turtle, fast: Rabbit }} />;
}
