import { registerRootComponent } from 'expo';
import { createApp } from '../src/App';
import { createDevAdapters } from './adapters';
import { DevToast } from './DevToast';

const App = createApp(createDevAdapters());

registerRootComponent(() => (
  <>
    <App />
    <DevToast />
  </>
));
