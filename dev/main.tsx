import {createRoot} from 'react-dom/client';

import {App} from '../App';
import {createBrowserServices} from './createBrowserServices';
import {loadFonts} from './loadFonts';
import {previewSettings} from './previewSettings';
import {waitForCommits} from './services/persistentMap';

window.preview = {
  setConnected: isConnected => previewSettings.setState({isConnected}),
  setCameraAllowed: isCameraAllowed =>
    previewSettings.setState({isCameraAllowed}),
  waitForCommits,
};

const [services] = await Promise.all([createBrowserServices(), loadFonts()]);
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
