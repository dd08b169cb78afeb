import { InputBox } from '../../../components/index.js';

export function FoodSearchBox({ query, onChange }) {
  return (
    <InputBox
      aria-label="Search foods"
      icon="search"
      placeholder="Search foods"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      maxLength={60}
    />
  );
}
