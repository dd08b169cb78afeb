import axios from 'axios';
import Constants from 'expo-constants';

function getApiUrl() {
  // The end-to-end tests serve the app and the API from one origin, and set no port.
  if (!process.env.EXPO_PUBLIC_DEV_API_PORT) return globalThis.location.origin;
  const hostname = Constants.expoConfig.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}

export const API_URL = getApiUrl();

/** Calls a `/dev` route. It works while the panel has the app offline. */
export async function callDevRoute(path, body = {}) {
  const response = await axios.post(`${API_URL}/dev/${path}`, body);
  return response.data;
}
