export function AssistantButton() {
  return null;
}
