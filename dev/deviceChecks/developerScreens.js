import DeviceChecks from './DeviceChecks';

/** The screens that the development entries add to Settings. */
export const DEVELOPER_SCREENS = [{ name: 'DeviceChecks', component: DeviceChecks, options: { title: 'Device Checks' } }];
