// The entry of a phone's development build: the real adapters, an adjustable clock and the menu.
import Constants from 'expo-constants';

import { AdjustableClock } from './AdjustableClock';
import { createDevApiConfig } from './createDevApiConfig';
import { createClockSection, createHistorySection } from './menu/commands';
import { createMenuWrapper } from './menu/DevMenu';
import { registerApp } from '../src/registerApp';
import { createProductionServices } from '../src/services/createProductionServices';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const clock = new AdjustableClock();
const services = {
  ...createProductionServices(createDevApiConfig(hostname)),
  clock,
  lifecycle: clock,
};

registerApp(
  services,
  createMenuWrapper([createHistorySection(services), createClockSection(clock)]),
);
