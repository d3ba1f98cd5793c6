// The entry of the browser preview. This import enables Fast Refresh, and must come first.
import '@expo/metro-runtime';

import type { PropsWithChildren, ReactElement } from 'react';

import { DialogHost } from './browser/browserDialog';
import { createBrowserServices } from './browser/createBrowserServices';
import { createFakeServiceSections } from './browser/createFakeServiceSections';
import { PhoneFrame } from './browser/PhoneFrame';
import { createClockSection, createHistorySection } from './menu/commands';
import { createMenuWrapper } from './menu/DevMenu';
import { registerApp } from '../src/registerApp';

const services = createBrowserServices();
const MenuWrapper = createMenuWrapper([
  createHistorySection(services),
  createClockSection(services.clock),
  ...createFakeServiceSections(services),
]);

function PreviewWrapper({ children }: PropsWithChildren): ReactElement {
  return (
    <PhoneFrame>
      <MenuWrapper>{children}</MenuWrapper>
      <DialogHost />
    </PhoneFrame>
  );
}

registerApp(services, PreviewWrapper);
