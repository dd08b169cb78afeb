export const noticeRepository = {};
