import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of rows with a divider between each pair. For short lists; long ones use FlashList. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-border' : ''}>{row}</View>
      ))}
    </Card>
  );
}
