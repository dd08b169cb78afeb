import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider.jsx';

export function DividedList({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
