import appConfig from '../app/app.config.js';

export default { ...appConfig, platforms: [...appConfig.platforms, 'web'] };
