// The browser preview's entry. The phone's is ../index.js.
import {registerRootComponent} from 'expo';
import App from '../App';
import {createBrowserDeviceServices} from './fakes';

async function startPreview(): Promise<void> {
  const deviceServices = await createBrowserDeviceServices({
    apiUrl: `${window.location.origin}/api`,
  });
  registerRootComponent(() => <App deviceServices={deviceServices} />);
}

startPreview();
