import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type Role } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children?: ReactNode;
  role?: Role;
}

/** The base of every control: a role, and feedback while pressed. */
export function Touchable({ role = 'button', className = '', ...props }: TouchableProps): ReactNode {
  return (
    <Pressable role={role} className={`active:scale-[0.98] active:opacity-80 ${className}`} {...props} />
  );
}
