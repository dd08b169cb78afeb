export async function refreshMenus() {}
