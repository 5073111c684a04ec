import { Image } from 'expo-image';

export function Logo({ size = 72 }) {
  return (
    <Image
      accessibilityLabel="Outlap"
      source={require('../../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    />
  );
}
