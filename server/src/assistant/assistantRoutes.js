export function registerAssistantRoutes() {}
