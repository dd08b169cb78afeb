export const recoveryCheckRepository = {};
