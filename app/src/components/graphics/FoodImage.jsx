import { Image } from 'react-native';
import { FOOD_IMAGES } from './foodImages.js';

/** `picture` is a key of FOOD_IMAGES. Screen readers skip it, because a name is always beside it. */
export function FoodImage({ picture, size = 40 }) {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      fadeDuration={0}
      source={FOOD_IMAGES[picture]}
      style={{ width: size, height: size }}
    />
  );
}
