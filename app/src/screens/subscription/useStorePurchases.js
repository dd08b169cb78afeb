export function useStorePurchases() {
  return null;
}
