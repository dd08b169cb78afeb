import { prepareFoodSearch } from '@kilomile/domain';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, InputBox } from '../../../components/index.js';
import { SIZES, SPACING } from '../../../theme/index.js';

/** `children` are icon buttons at the end of the box. A clear button replaces them while typing. */
export function FoodSearchBox({ label = 'Search foods', query, onChange, children }) {
  useEffect(prepareFoodSearch, []);

  return (
    <View style={styles.container}>
      <InputBox
        aria-label={label}
        icon="search"
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={80}
        style={styles.box}
      />
      <View style={styles.buttons}>
        {query === '' ? (
          children
        ) : (
          <IconButton
            icon="close-circle"
            label="Clear search"
            fill="transparent"
            color="textSecondary"
            onPress={() => onChange('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  box: { paddingRight: SIZES.touchTarget },
  buttons: { position: 'absolute', right: SPACING.xs, flexDirection: 'row' },
});
