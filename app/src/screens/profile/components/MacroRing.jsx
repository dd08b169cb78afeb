import { sumBy } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RingSegment } from './RingSegment.jsx';

const SIZE = 164;

/** A ring divided by each macro's share of the day's kcal, with `children` in its center. */
export function MacroRing({ macros, children }) {
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.segments}>
        <Svg width={SIZE} height={SIZE}>
          {macros.map(({ macro, kcalShare }, index) => (
            <RingSegment
              key={macro}
              size={SIZE}
              color={macro}
              startShare={sumBy(macros.slice(0, index), (entry) => entry.kcalShare)}
              share={kcalShare}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  segments: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
