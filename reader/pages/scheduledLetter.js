import '../styles/index.css';
import '../styles/countdown.css';

import { startReader } from '../startReader';
import { waitForOpeningTime } from '../waitForOpeningTime';

// A separate page, so that an ordinary letter does not download the countdown.
startReader(waitForOpeningTime);
