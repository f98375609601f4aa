import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app/app.json';
import { launch } from '../../app/src/launch';
import { DevPanel } from './panel/DevPanel';
import { createBrowserServices } from './services/createBrowserServices';

launch(createBrowserServices());
AppRegistry.runApplication(appName, { rootTag: document.getElementById('app') });

const panelElement = document.getElementById('panel');
if (panelElement) createRoot(panelElement).render(<DevPanel />);
