import appConfig from '../app/app.config.js';

export default {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  extra: {
    storeUrls: { ...appConfig.extra.storeUrls, web: 'https://kilomile.example/download' },
    termsUrl: 'https://kilomile.example/terms',
    privacyUrl: 'https://kilomile.example/privacy',
    accountDeletionUrl: 'https://kilomile.example/account/deletion',
    supportEmail: 'support@kilomile.example',
  },
};
