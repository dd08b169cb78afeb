export async function refreshPlan() {}
