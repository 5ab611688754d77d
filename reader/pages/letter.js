import '../styles/index.css';

import { startReader } from '../startReader';

startReader(pageData => pageData);
