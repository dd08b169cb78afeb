import { View } from 'react-native';
import { CardText } from './CardText.jsx';

export function CardStat({ stat: { value, label }, style }) {
  return (
    <View style={style}>
      <CardText variant="figure" adjustsFontSizeToFit>
        {value}
      </CardText>
      <CardText variant="caption" color="textSecondary">
        {label}
      </CardText>
    </View>
  );
}
