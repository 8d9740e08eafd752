import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.json';

const { name, slug, version, primaryColor } = releaseConfig.expo;

/** The part of the release config that applies in Expo Go and the browser preview. */
const developmentConfig: ExpoConfig = {
  name,
  slug,
  version,
  primaryColor,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { lang: 'pt-BR' },
};

export default developmentConfig;
