import { lazy, type ReactNode, Suspense } from 'react';

import { createApp } from '@/create-app';

import { createBrowserServices } from './browser/create-browser-services';
import { Controls } from './controls';
import { applyUrlParameters } from './url-parameters';

const App = lazy(async () => {
  const services = await createBrowserServices();
  await applyUrlParameters(services);
  return { default: createApp(services) };
});

export function Preview(): ReactNode {
  return (
    <Suspense>
      <div id="phone">
        <App />
      </div>
      <Controls />
    </Suspense>
  );
}
