import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import { type Tone, useToneColor } from './text';

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; tone?: Tone };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, tone = 'text' }: Props) {
  return <Ionicons name={name} size={size} color={useToneColor(tone)} aria-hidden />;
}
