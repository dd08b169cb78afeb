export const shareService = {};
