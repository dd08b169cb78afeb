import { createUpsert } from '@kilomile/domain';
import { CONSENT, buildPlannedMeal } from '../factories/chats.js';
import { pressControl, renderApp, typeText } from './renderApp.jsx';

export async function openChat() {
  await pressControl('Nutrition', 'tab');
  await pressControl('Open nutrition assistant');
}

export async function renderChat(changes = [CONSENT]) {
  const setUp = ({ server }) =>
    server.saveChanges([createUpsert('meal', buildPlannedMeal()), ...changes]);
  const app = await renderApp({ isPremium: true, setUp });
  await openChat();
  return app;
}

export async function sendMessage(text = 'swap chicken at lunch for tofu') {
  await typeText('Message', text);
  await pressControl('Send');
}
