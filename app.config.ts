import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the API address to `app.json` for a release build. */
export default function buildAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL;
  // Release builds refuse cleartext HTTP.
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must be an https:// address, received ${JSON.stringify(apiUrl)}`);
  }
  return { ...config, extra: { apiUrl } };
}
