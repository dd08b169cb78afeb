export default {
  name: 'Kilomile',
  slug: 'kilomile',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};
