import { registerApp } from './src/registerApp';
import { createProductionServices } from './src/services/createProductionServices';

// The app config refuses a release build in which either address is missing.
registerApp(
  createProductionServices({
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    webAccountUrl: process.env.EXPO_PUBLIC_WEB_ACCOUNT_URL ?? '',
  }),
);
