import { registerRootComponent } from 'expo';

import { createServices } from '~/services/createServices';

import App from './App';

const services = createServices();

registerRootComponent(() => <App services={services} />);
