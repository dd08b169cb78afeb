export const chatMessageRepository = {};
