import { prepareFoodSearch } from '@kilomile/domain';
import { useEffect } from 'react';
import { InputBox } from '../../../components/index.js';

export function FoodSearchBox({ query, onChange }) {
  useEffect(prepareFoodSearch, []);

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
