import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ar } from './en/ar';
import { auth } from './en/auth';
import { common } from './en/common';
import { errors } from './en/errors';
import { feature } from './en/feature';
import { layerSettings } from './en/layerSettings';
import { layers } from './en/layers';
import { map2d } from './en/map2d';
import { maps } from './en/maps';
import { notices } from './en/notices';
import { offline } from './en/offline';
import { permissions } from './en/permissions';
import { positioning } from './en/positioning';
import { reports } from './en/reports';
import { scene } from './en/scene';
import { settings } from './en/settings';
import { symbology } from './en/symbology';
import { tools } from './en/tools';

const translation = {
  ar,
  auth,
  common,
  errors,
  feature,
  layerSettings,
  layers,
  map2d,
  maps,
  notices,
  offline,
  permissions,
  positioning,
  reports,
  scene,
  settings,
  symbology,
  tools,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
});
